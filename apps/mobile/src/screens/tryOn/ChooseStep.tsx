import { type Garment, TRYON } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { ShopLinks } from '@/components/profile/ShopLinks';
import { ActionRow } from '@/components/tryOn/ActionRow';
import { Pairing } from '@/components/tryOn/Pairing';
import { PoseHints } from '@/components/tryOn/PoseHints';
import { Icon, type IconName, Notice, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { useOnline } from '@/hooks/device/use-online';
import { type PickedPicture, usePicturePicker } from '@/hooks/device/use-picture-picker';
import { useTryOnAllowance } from '@/hooks/tryOn/use-past-try-ons';
import { limitMessage, OFFLINE_MESSAGE, TITLE } from '@/utils/tryOn/wording';
import { MyTryOnsButton } from './MyTryOnsButton';

type Props = {
  productName: string;
  garment: Garment;
  isOpening: boolean;
  /** Why the photo that was just picked cannot be used. */
  problem: string | undefined;
  whilePicking: (pick: () => Promise<void>) => Promise<void>;
  onPicked: (picture: PickedPicture) => void;
  onCamera: () => void;
  onReuse: (photoKey: string) => void;
};

function Fact({ icon, words }: { icon: IconName; words: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="muted" />
      <Text variant="caption" color="muted" style={styles.factWords}>
        {words}
      </Text>
    </View>
  );
}

export function ChooseStep({
  productName,
  garment,
  isOpening,
  problem,
  whilePicking,
  onPicked,
  onCamera,
  onReuse,
}: Props) {
  const { data: allowance, isFetching } = useTryOnAllowance();
  const picker = usePicturePicker(([picture]) => onPicked(picture));
  const pick = () => void whilePicking(() => picker.pick('library'));
  const config = useShopConfig();

  const lastPhotoKey = allowance?.lastPhotoKey;
  const isOnline = useOnline();
  const obstacle = !isOnline
    ? OFFLINE_MESSAGE
    : allowance?.triesLeft === 0
      ? limitMessage(allowance.resetsAt)
      : undefined;
  const disabled = obstacle !== undefined || isOpening;

  return (
    <Screen
      title={TITLE}
      headerRight={<MyTryOnsButton />}
      footer={
        <>
          <Notice tone={obstacle ? 'warning' : 'danger'} message={obstacle ?? problem} />
          <ActionRow
            actions={[
              {
                variant: 'outline',
                label: 'Take a photo',
                disabled,
                onPress: onCamera,
              },
              {
                variant: lastPhotoKey ? 'outline' : 'filled',
                label: 'Pick a photo',
                disabled,
                onPress: pick,
              },
            ]}
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="title" color="heading">
          See it on you
        </Text>
        <Text color="body" numberOfLines={2}>
          {productName}
        </Text>
      </View>
      <Pairing
        garment={garment}
        name={productName}
        lastPhotoKey={lastPhotoKey}
        isBusy={isOpening || (isFetching && !allowance)}
        // With no tries left, the pictures that are stored can still be seen.
        disabled={lastPhotoKey ? !isOnline : obstacle !== undefined}
        onPress={() => (lastPhotoKey ? onReuse(lastPhotoKey) : pick())}
      />
      <View style={styles.section}>
        <Text role="heading" variant="strong">
          For the best result
        </Text>
        <PoseHints kind={garment.kind} />
      </View>
      <View style={styles.section}>
        <Fact
          icon="lock-closed-outline"
          words={`Only you can see your photo. We delete it after ${TRYON.keepDays} days, or sooner if you do.`}
        />
        {allowance && (
          <Fact
            icon="sparkles-outline"
            words={`${allowance.triesLeft} of ${TRYON.jobsPerDay} tries left today`}
          />
        )}
        <ShopLinks config={config} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  fact: { flexDirection: 'row', gap: space.sm },
  factWords: { flex: 1 },
});
