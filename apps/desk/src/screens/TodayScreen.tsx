import {
  faBullhorn,
  faCalendarDays,
  faTrophy,
  faUtensils,
} from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Alert, Page } from '../components';
import { useLive } from '../hooks';
import { ActiveNoticesCard, RecentChangesCard } from './Today/LiveLists';
import { NoticeDialog } from './Today/NoticeDialog';
import { TotalCard } from './Today/TotalCard';
import { WinningNumberDialog } from './Today/WinningNumberDialog';

export function TodayScreen(): ReactElement {
  const { festival, halfPot } = useLive().content;
  const [openDialog, setOpenDialog] = useState<'notice' | 'winner' | null>(
    null,
  );
  return (
    <Page
      title="Today"
      description="Changes here are published at once. Open guides show them within 5 minutes."
    >
      <div className="columns">
        {halfPot && <TotalCard halfPot={halfPot} />}
        <div className="tiles">
          <button
            type="button"
            className="card red"
            onClick={() => setOpenDialog('notice')}
          >
            <FontAwesomeIcon icon={faBullhorn} />
            Post a notice
          </button>
          <Link to="/today/events" className="card blue">
            <FontAwesomeIcon icon={faCalendarDays} />
            Move or cancel an event
          </Link>
          <Link to="/today/sold-out" className="card orange">
            <FontAwesomeIcon icon={faUtensils} />
            Mark food sold out
          </Link>
          {halfPot && (
            <button
              type="button"
              className="card indigo"
              onClick={() => setOpenDialog('winner')}
            >
              <FontAwesomeIcon icon={faTrophy} />
              Post the winning number
            </button>
          )}
        </div>
      </div>
      {festival.isFictional && (
        <Alert severity="info">
          Visitors see {festival.name}, the sample festival.{' '}
          <Link to="/festival">Set up your own festival</Link>
        </Alert>
      )}
      <ActiveNoticesCard />
      <RecentChangesCard />
      {openDialog === 'notice' && (
        <NoticeDialog onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'winner' && halfPot && (
        <WinningNumberDialog
          halfPot={halfPot}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Page>
  );
}
