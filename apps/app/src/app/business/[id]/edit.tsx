import { laterScreen } from '@/components/later-screen'

export default laterScreen(() => import('@/screens/business/business-form-screen'))
