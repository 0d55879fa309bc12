import { laterScreen } from '@/components/later-screen'

export default laterScreen(() => import('@/screens/chat/event-chat-screen'))
