import type { ReactElement } from 'react';
import { AppText, Card, Heading } from '../../components';
import { MORE_STRINGS } from '../../constants';
import { useContentIndex } from '../../hooks';

const STRINGS = MORE_STRINGS.about;

export function AboutCard(): ReactElement {
  const { festival } = useContentIndex().bundle;
  return (
    <Card>
      <Heading>{STRINGS.title}</Heading>
      <AppText variant="detail">
        {STRINGS.formatPublisher(festival?.publisher)}
      </AppText>
      <AppText variant="detail">{STRINGS.privacy}</AppText>
      <Heading level={3} variant="detailStrong">
        {STRINGS.licenses}
      </Heading>
      {STRINGS.notices.map(notice => (
        <AppText key={notice} variant="caption" color="textSecondary">
          {notice}
        </AppText>
      ))}
    </Card>
  );
}
