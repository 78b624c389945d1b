import type { ShopConfig } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLinks } from '@/hooks/device/use-links';

/** The operator's privacy policy and support address, where they have set them. */
export function ShopLinks({ config }: { config?: ShopConfig }) {
  const { openPage, writeMail } = useLinks();
  const { privacyPolicyUrl, supportEmail } = config ?? {};
  if (!privacyPolicyUrl && !supportEmail) return null;
  return (
    <View style={styles.links}>
      {!!privacyPolicyUrl && (
        <Button variant="text" label="Privacy policy" onPress={() => openPage(privacyPolicyUrl)} />
      )}
      {!!supportEmail && (
        <Button
          variant="text"
          label={`Help: ${supportEmail}`}
          onPress={() => writeMail(supportEmail)}
          style={styles.long}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  long: { flexShrink: 1 },
});
