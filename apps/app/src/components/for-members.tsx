import type { Member } from '@nearby/domain/contracts/account'
import { Fragment, type ReactNode } from 'react'
import { useMember } from '@/data/session'
import { GuestNotice } from './guest-notice'
import { Screen } from './screen'
import type { IconName } from './ui/icon'

type MemberScreenProps = {
  title: string
  icon: IconName
  tab?: boolean
  children(member: Member): ReactNode
}

/** A member's screen, or for a guest the way to sign in. No state passes from one member to the next. */
export function ForMembers({ title, icon, tab, children }: MemberScreenProps) {
  const member = useMember()
  if (member) return <Fragment key={member.id}>{children(member)}</Fragment>
  return (
    <Screen tab={tab} title={title}>
      <GuestNotice icon={icon} />
    </Screen>
  )
}
