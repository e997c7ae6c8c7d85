import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  actions,
  children,
}: PageProps): ReactElement {
  return (
    <div className="stack">
      <title>{`${title} · Boothwalk Desk`}</title>
      <header className="page-header">
        <div className="spread">
          <h1>{title}</h1>
          {actions}
        </div>
        {description && <p className="secondary">{description}</p>}
      </header>
      {children}
    </div>
  );
}
