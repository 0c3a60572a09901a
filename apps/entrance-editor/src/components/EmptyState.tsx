import { Icon, type IconName } from './Icon.tsx';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message }: EmptyStateProps) {
  return (
    <div className="empty-state">
      <span className="icon-tile">
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      <p className="supporting-text">{message}</p>
    </div>
  );
}
