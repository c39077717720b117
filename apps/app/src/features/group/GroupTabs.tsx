import { useDeferredValue, useId, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { TabInViewContext } from '../../trip/tab-in-view';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useIsWide } from '../../ui/useIsWide';
import { PaneTitle, TabBar } from './TabBar';
import type { Tab } from './tabs';
import { useReadyTabs } from './useReadyTabs';

interface Props {
  current: Tab;
  onChange: (tab: Tab) => void;
  renderTab: (tab: Tab, width: number) => ReactNode;
}

const CALENDAR_WIDTH = 440;
const PANE_BORDER = 1;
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
        {props.renderTab('calendar', CALENDAR_WIDTH - 2 * PANE_BORDER)}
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
  const idPrefix = useId();
  const readyCount = useReadyTabs(tabs.length);
  return (
    <TabView
      lazy
      lazyPreloadDistance={readyCount - 1}
      // A sideways drag paints days on one tab and scrolls them on another.
      swipeEnabled={false}
      animationEnabled={false}
      initialLayout={{ width: width ?? 0 }}
      navigationState={{ index: tabs.indexOf(current), routes: tabs.map((key) => ({ key })) }}
      onIndexChange={(index) => onChange(tabs[index]!)}
      renderTabBar={() => <TabBar {...{ idPrefix, tabs, current, onChange }} />}
      renderScene={({ route: { key }, layout }) => (
        <Panel tabId={idPrefix + key} isInView={key === current}>
          {layout.width > 0 && renderTab(key, layout.width)}
        </Panel>
      )}
    />
  );
}

// Unlike `display: none` this keeps the layout. On phones the pager itself holds focus off a page.
const OUT_OF_REACH: object | undefined = Platform.select({ web: { visibility: 'hidden' } });

function Panel({
  tabId,
  isInView,
  children,
}: {
  tabId: string;
  isInView: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  // A tab that mounts while hidden renders in the background, where a tap can interrupt it.
  const hasContent = useDeferredValue(true, isInView) || isInView;
  return (
    <View role="tabpanel" aria-labelledby={tabId} style={[styles.fill, !isInView && OUT_OF_REACH]}>
      <TabInViewContext value={isInView}>{hasContent && children}</TabInViewContext>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: space.l, padding: space.l, paddingTop: space.m },
  pane: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: PANE_BORDER,
    borderColor: colors.line,
  },
  calendar: { width: CALENDAR_WIDTH },
}));
