import { SHEET_KINDS, SHEETS } from '@boothwalk/shared/domain/deskApi';
import { hasErrors } from '@boothwalk/shared/domain/draft';
import { faDownload, faFileImport } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { ChangeEvent, ReactElement } from 'react';
import { Link } from 'react-router';
import { Alert, Button, Card, ChangeList, Page } from '../components';
import { useDraftMutation, useErrorToast } from '../hooks';
import { sendRequest } from '../services/api.service';
import { ImportFindings } from './Import/ImportFindings';
import { useImportPreview } from './Import/useImportPreview';

function DownloadsCard(): ReactElement {
  return (
    <Card title="Templates and export">
      <div className="wrap">
        <a className="button soft" href="/api/template.xlsx" download>
          <FontAwesomeIcon icon={faDownload} />
          Empty workbook
        </a>
        <a className="button soft" href="/api/export.xlsx" download>
          <FontAwesomeIcon icon={faDownload} />
          Export the draft
        </a>
      </div>
      <p className="secondary">Or one empty sheet at a time, as CSV:</p>
      <div className="wrap">
        {SHEET_KINDS.map(kind => (
          <a
            key={kind}
            className="button plain"
            href={`/api/templates/${kind}`}
            download
          >
            {SHEETS[kind].names[0]}
          </a>
        ))}
      </div>
    </Card>
  );
}

export function ImportScreen(): ReactElement {
  const {
    job,
    options,
    progress,
    error,
    checkFiles,
    changeOptions,
    clearPreview,
  } = useImportPreview();
  const errorToast = useErrorToast();
  const apply = useDraftMutation((jobId: string) =>
    sendRequest('POST', `imports/${jobId}/apply`),
  );

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    apply.reset();
    checkFiles([...(target.files ?? [])]);
    // Lets the same file be chosen again after it is corrected.
    target.value = '';
  }

  function handleApplyError(applyError: Error): void {
    errorToast.onError(applyError);
    changeOptions({});
  }

  return (
    <Page
      title="Import and export"
      description="Each sheet replaces its part of the draft. You see what would change first."
    >
      <label className="drop-zone">
        <FontAwesomeIcon icon={faFileImport} />
        <strong>Choose or drop your spreadsheets</strong>
        <span className="secondary">
          .xlsx or CSV, up to 10 MB each: booths, menus, schedule, rides and
          more
        </span>
        <input
          type="file"
          multiple
          accept=".xlsx,.csv,.tsv,.txt"
          onChange={handleFileChange}
        />
      </label>
      {progress && (
        <label className="progress">
          {progress.label}…
          <progress value={progress.fraction} />
        </label>
      )}
      {error && (
        <Alert severity="error">
          {error.message} If you have changed a file, choose it again.
        </Alert>
      )}
      {apply.isSuccess && (
        <Alert severity="info">
          Imported into the draft. <Link to="/plan">Look over the plan</Link>,
          then <Link to="/review">review and publish</Link>.
        </Alert>
      )}
      {job?.preview && (
        <ImportFindings
          preview={job.preview}
          options={options}
          onChange={changeOptions}
        />
      )}
      {job?.preview && !hasErrors(job.preview.problems) && (
        <Card title="What changes in the draft">
          {job.preview.changes.length === 0 && (
            <p>Nothing. The draft already says the same.</p>
          )}
          <ChangeList changes={job.preview.changes} />
          <div className="actions">
            <Button
              variant="primary"
              disabled={progress !== null || error !== null || apply.isPending}
              onClick={() =>
                apply.mutate(job.id, {
                  onSuccess: clearPreview,
                  onError: handleApplyError,
                })
              }
            >
              Import into the draft
            </Button>
          </div>
        </Card>
      )}
      {job ? (
        <div className="actions">
          <Button onClick={clearPreview}>Cancel this import</Button>
        </div>
      ) : (
        <DownloadsCard />
      )}
    </Page>
  );
}
