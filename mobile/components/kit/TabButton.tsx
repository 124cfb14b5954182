export { PlatformPressable as TabButton } from '@react-navigation/elements';
