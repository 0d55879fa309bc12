import { laterScreen } from '@/components/later-screen'

export default laterScreen(() => import('@/screens/sign-in/reset-password-screen'))
