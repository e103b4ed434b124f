import {Fragment} from 'react';

import {SectionHeader} from '../SectionHeader';
import {SessionRow} from './SessionRow';

export const SessionList = ({sessions, userId, onOpen}) => {
  const hostedSessions = sessions.filter(({hostId}) => hostId === userId);
  const joinedSessions = sessions.filter(({hostId}) => hostId !== userId);
  const isOpen = ({status}) => status === 'open';
  const sections = [
    {title: 'Joined', rows: joinedSessions.filter(isOpen)},
    {title: 'Open', rows: hostedSessions.filter(isOpen)},
    {title: 'Ended', rows: hostedSessions.filter(session => !isOpen(session))},
  ];

  return sections
    .filter(({rows}) => rows.length > 0)
    .map(({title, rows}) => (
      <Fragment key={title}>
        <SectionHeader title={title} />
        {rows.map(session => (
          <SessionRow
            key={session.id}
            session={session}
            isHosted={session.hostId === userId}
            onPress={() => onOpen(session)}
          />
        ))}
      </Fragment>
    ));
};
