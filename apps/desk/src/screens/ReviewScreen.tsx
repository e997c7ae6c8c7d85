import type { DraftReview } from '@boothwalk/shared/domain/deskApi';
import { hasErrors } from '@boothwalk/shared/domain/draft';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Alert, Button, Card, ChangeList, Page } from '../components';
import { useErrorToast, useFeedback, usePublishMutation } from '../hooks';
import { SECTION_PATHS } from '../navigation/paths.constants';
import { sendRequest } from '../services/api.service';
import { reviewQuery } from '../services/queries';

function Review({ revision, changes, problems }: DraftReview): ReactElement {
  const { askConfirmation } = useFeedback();
  const errorToast = useErrorToast();
  const publish = usePublishMutation((reviewedRevision: number) =>
    sendRequest('POST', 'releases', { revision: reviewedRevision }),
  );
  const removals = changes
    .filter(change => change.isMassRemoval)
    .map(change => change.text);

  async function publishDraft(): Promise<void> {
    const question = {
      title: 'This removes a lot',
      message: `${removals.join(', ')}. Visitors who starred removed food will see “No longer listed”.`,
      confirmLabel: 'Publish anyway',
    };
    if (removals.length === 0 || (await askConfirmation(question))) {
      publish.mutate(revision, errorToast);
    }
  }

  if (changes.length === 0) {
    return (
      <p className="empty">
        Nothing to publish. Visitors already see everything in the draft.
      </p>
    );
  }
  return (
    <>
      {problems.map(({ severity, section, message }) => (
        <Alert key={message} severity={severity}>
          {message}{' '}
          <Link to={SECTION_PATHS[section]}>
            {severity === 'error'
              ? 'Fix this before publishing'
              : 'Take a look'}
          </Link>
        </Alert>
      ))}
      <Card title="What changes for visitors">
        <ChangeList changes={changes} />
        <div className="actions">
          <Button
            variant="primary"
            icon={faPaperPlane}
            disabled={hasErrors(problems) || publish.isPending}
            onClick={publishDraft}
          >
            Publish to visitors
          </Button>
        </div>
      </Card>
    </>
  );
}

export function ReviewScreen(): ReactElement {
  const { data: review } = useQuery({ ...reviewQuery, throwOnError: true });
  return (
    <Page
      title="Review and publish"
      description="The draft, compared with what visitors see now."
    >
      {review ? <Review {...review} /> : <p className="empty">Comparing…</p>}
    </Page>
  );
}
