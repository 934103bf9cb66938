import type { ReactNode } from 'react';
import { NotFoundScreen } from '../src/components/ui';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="Page" />;
}
