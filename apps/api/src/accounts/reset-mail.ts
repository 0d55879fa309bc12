import type { ResetRequest } from '@nearby/domain/contracts/account'
import type { Services } from '../services'
import { findAccount } from './by-email'
import { issueResetLink } from './reset-links'

// They hold nothing that a user wrote, since anyone can register someone else's address.
const LETTERS = {
  en: (link: string) => ({
    subject: 'Your new Nearby password',
    text: `Open this link to choose a new password. It works once, within an hour.\n\n${link}\n\nIf you did not ask for it, ignore this e-mail: your password stays as it is.\n`,
  }),
  it: (link: string) => ({
    subject: 'La tua nuova password di Nearby',
    text: `Apri questo link per scegliere una nuova password. Vale una sola volta, entro un'ora.\n\n${link}\n\nSe non l'hai chiesto tu, ignora questa e-mail: la password resta la stessa.\n`,
  }),
}

/** Null on a server that sends no e-mail. The mailer logs its failures and never rejects. */
export function resetMailer(services: Services) {
  const { SMTP_URL, PUBLIC_URL, MAIL_FROM } = services.settings
  if (!SMTP_URL || !PUBLIC_URL) return null
  const from = MAIL_FROM ?? `Nearby <no-reply@${new URL(PUBLIC_URL).hostname}>`

  return async ({ email, language }: ResetRequest): Promise<void> => {
    try {
      const user = await findAccount(services.db, email)
      if (!user) return
      const link = await issueResetLink(services, user.id, PUBLIC_URL)
      const { createTransport } = await import('nodemailer')
      await createTransport(SMTP_URL).sendMail({ from, to: email, ...LETTERS[language](link) })
    } catch (error) {
      // A mail server's own message may quote the recipient.
      const { code, responseCode } = error as { code?: string; responseCode?: number }
      services.log.error({ code, responseCode }, 'sending a reset link failed; check SMTP_URL')
    }
  }
}
