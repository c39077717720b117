import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TAB_NAMES, type Tab } from './tabs';

interface Props {
  /** Each tab's id is this, followed by its key. */
  idPrefix: string;
  tabs: readonly Tab[];
  current: Tab;
  onChange: (tab: Tab) => void;
}

export function TabBar({ idPrefix, tabs, current, onChange }: Props) {
  const { t } = useLingui();
  const styles = useStyles();

  function onKeyDown(event: KeyboardEvent) {
    const at = tabs.indexOf(current);
    const to = { ArrowLeft: at - 1, ArrowRight: at + 1, Home: 0, End: -1 }[event.key];
    if (to === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    const tab = tabs[(to + tabs.length) % tabs.length]!;
    onChange(tab);
    document.getElementById(idPrefix + tab)?.focus();
  }
  const keyProps: object = { onKeyDown };

  return (
    <View role="tablist" {...keyProps} style={styles.bar}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          id={idPrefix + tab}
          role="tab"
          aria-selected={tab === current}
          tabIndex={tab === current ? 0 : -1}
          onPress={() => onChange(tab)}
          style={styles.tab}
        >
          <Text variant="smallStrong" tone={tab === current ? 'accent' : 'secondary'} centered>
            {t(TAB_NAMES[tab])}
          </Text>
          {tab === current && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </View>
  );
}

/** Stands where a tab bar would, over a pane that has only one thing to show. */
export function PaneTitle({ tab }: { tab: Tab }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.tab}>
        <Text level={2} variant="smallStrong" centered>
          {t(TAB_NAMES[tab])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: 46,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    outlineOffset: -4,
  },
  indicator: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: -1,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
