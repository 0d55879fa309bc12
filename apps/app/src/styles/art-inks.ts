// The inks of drawn posters. They belong to the event's category, and stay the same in either theme.

export type ArtInks = {
  /** The sky, from top to bottom. */
  top: string
  bottom: string
  /** Lettering and highlights. */
  pale: string
  glow: string
  accent: string
  mid: string
  /** The foreground, dark enough to carry the lettering. */
  deep: string
}

const inks = (
  top: string,
  bottom: string,
  pale: string,
  glow: string,
  accent: string,
  mid: string,
  deep: string,
): ArtInks => ({ top, bottom, pale, glow, accent, mid, deep })

export const ART_INKS = {
  festival: [
    inks('#c8442a', '#a52e1e', '#fff3d6', '#f6b93b', '#2f7258', '#862216', '#5e170f'),
    inks('#e39b35', '#e9c46a', '#fff6dc', '#fbe7ae', '#b8402a', '#66763a', '#2f4423'),
    inks('#1d6a9e', '#62aac4', '#fff6dc', '#fbd872', '#e4633f', '#1b5a80', '#0f3650'),
    inks('#2f7258', '#7fae7a', '#fff6dc', '#f6c85a', '#d9583b', '#2a5c45', '#173a2c'),
    inks('#6c2444', '#c4584e', '#ffefd9', '#f7b955', '#e9835a', '#5c1e3b', '#381026'),
    inks('#22305e', '#5c5590', '#fff3d6', '#f7c548', '#ea6a55', '#27295a', '#151838'),
    inks('#d9643a', '#f0b07a', '#fff6e3', '#ffdf94', '#25706e', '#a8482c', '#592618'),
    inks('#17727a', '#6cb8a8', '#fff6dc', '#ffd166', '#e8604c', '#155e64', '#0b3a40'),
  ],
  nightlife: [
    inks('#35104f', '#b8303a', '#fff1e0', '#ffc04d', '#ff6f61', '#7a1d45', '#260b2e'),
    inks('#051a2e', '#0b4058', '#e9fbf7', '#45d6c5', '#2a8fbd', '#0e4a5e', '#04121f'),
    inks('#1d1038', '#5a1648', '#ffeef5', '#ff7bac', '#9b6bff', '#46174a', '#150a26'),
    inks('#120d2b', '#28286e', '#eef0ff', '#8fa8ff', '#ff8a5c', '#262461', '#0b0820'),
    inks('#1f0d0a', '#6b2412', '#fff2df', '#ffa53d', '#e8452c', '#55200f', '#160806'),
    inks('#071c17', '#12452f', '#f1ffe6', '#b8e356', '#2fb98a', '#14452f', '#04120e'),
  ],
} as const
