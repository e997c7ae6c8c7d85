import { faPrint } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState, type ReactElement } from 'react';
import { Alert, Button, Page } from '../components';
import { useLive } from '../hooks';
import { previewDraft } from './Plan/planModel';
import { IndexPages } from './Print/IndexPages';
import { PlanPages } from './Print/PlanPages';
import { Poster } from './Print/Poster';

const DOCUMENT_LABELS = { handout: 'Plan and menus', poster: 'Poster' };

export default function PrintScreen(): ReactElement {
  const { content, guideUrl } = useLive();
  const [documentName, setDocumentName] = useState('handout');
  const index = useMemo(() => previewDraft(content), [content]);
  const title = content.festival.name || 'Festival guide';

  const printButton = (
    <Button variant="primary" icon={faPrint} onClick={() => print()}>
      Print
    </Button>
  );
  return (
    <Page
      title="Print"
      description="What is published now, for visitors without a phone."
      actions={printButton}
    >
      <div className="segments" role="group" aria-label="What to print">
        {Object.entries(DOCUMENT_LABELS).map(([name, label]) => (
          <button
            key={name}
            type="button"
            aria-pressed={name === documentName}
            onClick={() => setDocumentName(name)}
          >
            {label}
          </button>
        ))}
      </div>
      {documentName === 'poster' ? (
        <>
          {!guideUrl.startsWith('https:') && (
            <Alert severity="warning">
              The guide’s address is {guideUrl}, which is not a public HTTPS
              address. Ask whoever runs the server to set it before you print.
            </Alert>
          )}
          <Poster title={title} guideUrl={guideUrl} />
        </>
      ) : (
        <>
          <PlanPages index={index} title={title} />
          <IndexPages index={index} title={title} />
        </>
      )}
    </Page>
  );
}
