import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { MouseEvent, ReactElement } from 'react';

export function TabButton(tab: BottomTabBarButtonProps): ReactElement {
  const open = (click: MouseEvent<HTMLAnchorElement>): void => {
    // These ask the browser for a new tab or window.
    if (click.metaKey || click.ctrlKey || click.shiftKey) return;
    click.preventDefault();
    tab.onPress?.(click);
  };
  return (
    <a
      role="tab"
      href={tab.href}
      aria-label={tab['aria-label']}
      aria-selected={tab['aria-selected']}
      className="view relative flex-1 items-center pt-[7px] no-underline"
      onClick={open}
    >
      {tab.children}
    </a>
  );
}
