export { BottomTabBar as TabBar } from '@react-navigation/bottom-tabs';
export { PlatformPressable as TabButton } from '@react-navigation/elements';
