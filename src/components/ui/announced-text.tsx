import type { ComponentProps, ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

/** A result or error that appears away from the user's finger. iOS has no live regions. */
export function AnnouncedText(
  props: ComponentProps<typeof Text> & { children: string },
): ReactElement {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
