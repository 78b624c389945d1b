import type { User } from '@ar-clothing/contract';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Surface,
  Icon,
  MenuRow,
  Picture,
  PictureSourceSheet,
  Text,
  Touchable,
} from '@/components/ui';
import { ROLE_LABELS } from '@/constants/roles';
import { colors, radius, shadow, space } from '@/constants/theme';
import type { useChangeAvatar } from '@/hooks/profile/use-profile';

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

type Props = {
  user: User;
  avatarBusy: boolean;
  onChangeAvatar: ReturnType<typeof useChangeAvatar>['mutate'];
};

export function ProfileCard({ user, avatarBusy, onChangeAvatar }: Props) {
  const [choosing, setChoosing] = useState(false);
  return (
    <Surface style={styles.card}>
      <Touchable
        aria-label="Change profile photo"
        disabled={avatarBusy}
        onPress={() => setChoosing(true)}
      >
        {user.avatarKey && !avatarBusy ? (
          <Picture personal thumbnail mediaKey={user.avatarKey} label="" style={styles.avatar} />
        ) : (
          <View aria-hidden style={[styles.avatar, styles.centre]}>
            {avatarBusy ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Text variant="display" color="accentDeep">
                {initialsOf(user.name)}
              </Text>
            )}
          </View>
        )}
        <View style={[styles.camera, styles.centre]}>
          <Icon name="camera-outline" size={16} />
        </View>
      </Touchable>
      <View style={styles.words}>
        <Text variant="title" color="heading" numberOfLines={2}>
          {user.name}
        </Text>
        <Text color="body" numberOfLines={2}>
          {user.email}
        </Text>
        <Text variant="caption" color="muted">
          {ROLE_LABELS[user.role]}
        </Text>
      </View>
      <PictureSourceSheet
        visible={choosing}
        title="Profile photo"
        onClose={() => setChoosing(false)}
        onPicked={([picture]) => onChangeAvatar(picture)}
      >
        {user.avatarKey !== null && (
          <MenuRow
            danger
            icon="trash-outline"
            label="Remove photo"
            onPress={() => {
              setChoosing(false);
              onChangeAvatar(null);
            }}
          />
        )}
      </PictureSourceSheet>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  centre: { alignItems: 'center', justifyContent: 'center' },
  avatar: { width: 80, height: 80, borderRadius: radius.round, backgroundColor: colors.accentTint },
  camera: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow,
  },
  words: { flex: 1, gap: 2 },
});
