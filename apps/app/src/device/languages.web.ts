// expo-localization also works out currencies and separators, which is slow at start-up.
export const spokenLanguages = (): (string | null)[] =>
  navigator.languages.map((tag) => tag.split('-')[0] ?? null)
