import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { COMMON } from '../../constants/strings/common';
import { LOOKS } from '../../constants/strings/looks';
import { RADIUS, ROW, SHADOW, SPACE } from '../../constants/theme';
import { useStudio } from '../../contexts/StudioContext';
import { themedStyles } from '../../hooks/useTheme';
import { isHardToRead, mendedTextColor } from '../../services/looks/colors';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Screen, type ScreenScroller } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ToolTabs, type ToolTabsProps } from './ToolTabs';
import type { LookEditor } from './useLookEditor';

export interface Advice {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Props<Id> extends PropsWithChildren, ToolTabsProps<Id> {
  title: string;
  headerEnd?: ReactNode;
  editor: LookEditor;
  preview: ReactNode;
  /** A fault to tell of. There is room for one line of advice, so the most pressing is shown. */
  advice: Advice | null;
  /** Shown when nothing is at fault. */
  hint?: Advice | null;
  actions: ReactNode;
  holdsList?: boolean;
}

/** A preview that stays in view, over a row of tools and the chosen tool's panel. */
export function Workbench<Id>(props: Props<Id>) {
  const { title, headerEnd, editor, preview, tools, tool, actions, holdsList, children } = props;
  const styles = useStyles();
  const { autosaves } = useStudio();
  const scroller = useRef<ScreenScroller>(null);
  // A phone has no room for the preview, a field and the keyboard together.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  const unsaved: Advice = {
    message: COMMON.saveFailed,
    action: { label: COMMON.retry, onPress: autosaves.saveAll },
  };
  const faint: Advice = {
    message: LOOKS.hardToRead,
    action: {
      label: LOOKS.mend,
      onPress: () => editor.change({ textColor: mendedTextColor(editor.look) }),
    },
  };
  const advice = editor.hasSaveFailed
    ? unsaved
    : (props.advice ?? (isHardToRead(editor.look) ? faint : props.hint));

  function changeTool(id: Id) {
    scroller.current?.scrollTo({ y: 0, animated: false });
    props.onChangeTool(id);
  }

  const pinned = (
    <View style={[styles.pinned, isTyping && styles.folded]}>
      <View style={styles.preview}>{preview}</View>
      <ToolTabs tools={tools} tool={tool} onChangeTool={changeTool} />
    </View>
  );
  const footer = (
    <>
      {advice && (
        <View role="alert" aria-live="polite" style={styles.advice}>
          <Icon name="alert-circle" size={16} />
          <Text variant="caption" style={styles.message}>
            {advice.message}
          </Text>
          {advice.action && <Button compact {...advice.action} />}
        </View>
      )}
      {actions}
    </>
  );

  return (
    <Screen
      title={title}
      headerEnd={headerEnd}
      pinned={pinned}
      footer={!isTyping && (advice || actions) ? footer : null}
      holdsList={holdsList}
      scrollRef={scroller}
    >
      {holdsList ? children : <View style={styles.panel}>{children}</View>}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  pinned: { gap: SPACE.sm },
  folded: { height: 0, overflow: 'hidden' },
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.band,
    boxShadow: `0 0 0 1px ${colors.border}, ${SHADOW}`,
  },
  panel: { gap: SPACE.md, paddingTop: SPACE.sm },
  advice: { ...ROW, gap: SPACE.sm },
  message: { flex: 1, lineHeight: 20 },
}));
