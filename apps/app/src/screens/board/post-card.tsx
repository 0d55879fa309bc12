import type { CollabPost } from '@nearby/domain/contracts/collab'
import { router } from 'expo-router'
import { postTitle } from '@/components/community-wording'
import { provinceText } from '@/components/province-picker'
import { usePanelStyles } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { rememberPost } from '@/data/collab'
import { dateText } from '@/locales/formats'

export const PostCard = ({ post }: { post: CollabPost }) => (
  <Touchable
    role="link"
    testID="post-card"
    style={usePanelStyles().panel}
    onPress={() => router.push(`/post/${rememberPost(post).id}`)}
  >
    <Text variant="label" tone="highlight">
      {[provinceText(post.province), post.date && dateText(post.date)].filter(Boolean).join(' · ')}
    </Text>
    <Text variant="title">{postTitle(post)}</Text>
    <Text numberOfLines={3}>{post.text}</Text>
    <Text variant="small" tone="inkSoft" numberOfLines={1}>
      {post.authorName}
    </Text>
  </Touchable>
)
