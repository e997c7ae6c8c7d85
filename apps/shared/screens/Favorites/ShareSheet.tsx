import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ActionButton, AppText, LiveText, Sheet } from '../../components';
import { LIGHT_THEME, PLAN_STRINGS, RADIUS } from '../../constants';
import { createPlanLink, createQrCode } from '../../domain';
import { useServices } from '../../hooks';

const STRINGS = PLAN_STRINGS.sharing;
const QR_CODE_WIDTH = 284;

interface ShareSheetProps {
  offeringIds: string[];
  onClose: () => void;
}

export function ShareSheet({
  offeringIds,
  onClose,
}: ShareSheetProps): ReactElement {
  const { sharing } = useServices().ports;
  const [message, setMessage] = useState('');
  const url = createPlanLink(sharing.guideUrl, offeringIds);
  const qrCode = useMemo(() => createQrCode(url), [url]);

  async function sendLink(): Promise<void> {
    const outcome = await sharing
      .shareLink({ title: STRINGS.linkTitle, url })
      .catch(() => 'failed' as const);
    setMessage(STRINGS.outcomes[outcome]);
  }

  const footer = (
    <>
      {message !== '' && (
        <LiveText role="alert" variant="detailStrong" style={styles.text}>
          {message}
        </LiveText>
      )}
      <ActionButton
        variant="filled"
        icon={faArrowUpFromBracket}
        label={STRINGS.sendLink}
        onPress={sendLink}
      />
    </>
  );

  return (
    <Sheet title={STRINGS.title} footer={footer} onClose={onClose}>
      {qrCode && (
        <View
          testID="plan-qr-code"
          accessible
          role="img"
          aria-label={STRINGS.qrLabel}
          style={styles.code}
        >
          <Svg
            width={QR_CODE_WIDTH}
            height={QR_CODE_WIDTH}
            viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}
          >
            <Path d={qrCode.path} fill={LIGHT_THEME.text} />
          </Svg>
        </View>
      )}
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {qrCode ? STRINGS.hint : STRINGS.tooLong}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cameras expect dark on light, in either theme.
  code: {
    alignSelf: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: LIGHT_THEME.background,
  },
  text: { textAlign: 'center' },
});
