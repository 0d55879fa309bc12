import { laterScreen } from '@/components/later-screen'

export default laterScreen(() => import('@/screens/favourites/favourites-screen'))
