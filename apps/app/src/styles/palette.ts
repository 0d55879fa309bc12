// Every colour of the interface. Only colour changes between the two themes.

const festival = {
  dark: false,
  ground: '#f6f0e5',
  card: '#fffcf6',
  /** Tracks and skeletons. */
  well: '#e9dfce',
  ink: '#2b1714',
  inkSoft: '#6a584a',
  highlight: '#85561a',
  onHighlight: '#fffcf6',
  live: '#22663a',
  alert: '#a8231a',
  rule: 'rgba(110, 74, 52, 0.17)',
  /** The edge of a control, which must stand out more than a rule. */
  outline: 'rgba(110, 74, 52, 0.62)',
  scrim: 'rgba(28, 10, 14, 0.5)',
}

export type Palette = typeof festival
export type Tone = 'ink' | 'inkSoft' | 'highlight' | 'onHighlight' | 'live' | 'alert'

const nightlife: Palette = {
  dark: true,
  ground: '#1c0a0e',
  card: '#2a1418',
  well: '#140709',
  ink: '#f0e8da',
  inkSoft: '#b9a194',
  highlight: '#dcb066',
  onHighlight: '#1c0a0e',
  live: '#8fd6a0',
  alert: '#ff9a8a',
  rule: 'rgba(240, 232, 218, 0.13)',
  outline: 'rgba(240, 232, 218, 0.4)',
  scrim: 'rgba(10, 3, 5, 0.7)',
}

export const PALETTES = { nightlife, festival }
