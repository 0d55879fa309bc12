import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { profileQuery } from '@/data/account'
import { favouritesQuery } from '@/data/favourites'
import { keepRemindersCurrent, useReminders } from '@/data/reminders'
import { useSession } from '@/data/session'

function KeptFresh() {
  useQuery({ ...favouritesQuery, notifyOnChangeProps: [] })
  useQuery({ ...profileQuery, notifyOnChangeProps: [] })
  return null
}

/** Draws nothing. Keeps a member's profile, favourites and reminders current on every screen. */
export function MemberSync() {
  const token = useSession(({ session }) => session?.token)
  const tapped = useReminders((reminders) => reminders.tapped)
  useEffect(keepRemindersCurrent, [])
  useEffect(() => {
    if (!tapped) return
    useReminders.setState({ tapped: null })
    router.navigate(`/e/${tapped}`)
  }, [tapped])
  return token ? <KeptFresh key={token} /> : null
}
