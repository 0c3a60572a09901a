import { EmptyState, type EmptyStateProps } from '../components/EmptyState.tsx';
import { SiteHeader } from '../components/SiteHeader.tsx';

/** Takes the place of the editor where it cannot run. */
export function NoticePage(props: EmptyStateProps) {
  return (
    <div className="notice-page">
      <SiteHeader />
      <main>
        <EmptyState {...props} />
      </main>
    </div>
  );
}
