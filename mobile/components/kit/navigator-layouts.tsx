import type { Stack, Tabs } from 'expo-router';
import type { ComponentProps } from 'react';

export type StackLayout = ComponentProps<typeof Stack>['layout'];
export type TabsLayout = ComponentProps<typeof Tabs>['layout'];

// A phone keeps the navigators' own views.
export const stackLayout: StackLayout = undefined;
export const tabsLayout: TabsLayout = undefined;
