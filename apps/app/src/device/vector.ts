export { LinearGradient, Path, Rect, Stop, Svg, Text as Lettering } from 'react-native-svg'
