import { Activity, useId, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useIsWide } from '../../ui/useIsWide';
import { PaneTitle, TabBar } from './TabBar';
import type { Tab } from './tabs';

interface Props {
  current: Tab;
  onChange: (tab: Tab) => void;
  renderTab: (tab: Tab, width: number) => ReactNode;
}

const ALL_TABS = ['calendar', 'best', 'everyone'] as const;
const BESIDE_CALENDAR = ['best', 'everyone'] as const;

/** Three tabs or, where there is room, My calendar beside the other two. */
export function GroupTabs({ current, ...props }: Props) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (!useIsWide()) return <Tabs {...props} tabs={ALL_TABS} current={current} width={width} />;

  return (
    <View style={styles.panes}>
      <View style={[styles.pane, styles.calendar]}>
        <PaneTitle tab="calendar" />
        {props.renderTab('calendar', CALENDAR_WIDTH)}
      </View>
      <View style={[styles.pane, styles.fill]}>
        <Tabs
          {...props}
          tabs={BESIDE_CALENDAR}
          current={current === 'calendar' ? 'best' : current}
        />
      </View>
    </View>
  );
}

interface TabsProps extends Props {
  tabs: readonly Tab[];
  /** Saves a frame where it is known beforehand. */
  width?: number;
}

function Tabs({ tabs, current, width, onChange, renderTab }: TabsProps) {
  const styles = useStyles();
  const idPrefix = useId();
  return (
    <TabView
      lazy
      // A sideways drag paints days on one tab and scrolls them on another.
      swipeEnabled={false}
      animationEnabled={false}
      initialLayout={{ width: width ?? 0 }}
      navigationState={{ index: tabs.indexOf(current), routes: tabs.map((key) => ({ key })) }}
      onIndexChange={(index) => onChange(tabs[index]!)}
      renderTabBar={() => <TabBar {...{ idPrefix, tabs, current, onChange }} />}
      renderScene={({ route: { key }, layout }) => (
        // A hidden tab keeps its state, but has no subscriptions and nothing to focus or read out.
        <Activity mode={key === current ? 'visible' : 'hidden'}>
          <View role="tabpanel" aria-labelledby={idPrefix + key} style={styles.fill}>
            {layout.width > 0 && renderTab(key, layout.width)}
          </View>
        </Activity>
      )}
    />
  );
}

const CALENDAR_WIDTH = 440;

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: space.l, padding: space.l, paddingTop: space.m },
  pane: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  calendar: { width: CALENDAR_WIDTH },
}));
