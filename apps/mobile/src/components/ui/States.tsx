import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { messageOf } from '@/utils/errors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { CardSkeletons } from './Skeleton';
import { Text } from './Text';

export type BlankStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function BlankState({ icon, title, message, action }: BlankStateProps) {
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <Text role="heading" variant="heading" color="heading" centered>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <BlankState
      icon="cloud-offline-outline"
      title="Couldn't load"
      message={messageOf(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

type Loadable<T> = { data: T | undefined; error: unknown; refetch: () => Promise<unknown> };

/** What stands in for a query's data until there is some. */
export function Unloaded({ query, skeleton }: { query: Loadable<unknown>; skeleton?: ReactNode }) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton ?? <CardSkeletons />}
    </View>
  );
}

type LoadedProps<T> = {
  query: Loadable<T>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
};

/** Draws a query's data. Data already held outlasts a failed refetch. */
export function Loaded<T>({ query, skeleton, children }: LoadedProps<T>) {
  if (query.data === undefined) return <Unloaded query={query} skeleton={skeleton} />;
  return children(query.data);
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  disc: {
    width: 80,
    height: 80,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: space.md, paddingHorizontal: space.xl },
});
