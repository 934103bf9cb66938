import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { StackScreen } from './StackScreen';

interface NotFoundScreenProps {
  subject: keyof typeof DESTINATIONS;
}

const DESTINATIONS = {
  Project: { href: '/projects', label: 'Go to Projects' },
  Layer: { href: '/projects', label: 'Go to Projects' },
  Recipe: { href: '/recipes', label: 'Go to Recipes' },
  Page: { href: '/', label: 'Go to Lab' },
} satisfies Record<string, { href: Href; label: string }>;

export function NotFoundScreen({ subject }: NotFoundScreenProps): ReactNode {
  const { href, label } = DESTINATIONS[subject];
  return (
    <StackScreen parentHref={href}>
      <EmptyState
        icon="search"
        title={`${subject} not found`}
        message="It may have been deleted, or the link is out of date."
      >
        <Button label={label} onPress={() => router.dismissTo(href)} />
      </EmptyState>
    </StackScreen>
  );
}
