import { useMemo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  INITIAL_CALCULATOR_STATE,
  type CalculatorState,
} from '../../domain/calculator/calculatorState';
import {
  compileRows,
  type CompiledRow,
} from '../../domain/calculator/compileRows';
import { isInsideList } from '../../domain/calculator/editSource';
import type { MarkedPoint } from '../../domain/calculator/findMarkedPoints';
import { findTracePoint } from '../../domain/calculator/findTracePoint';
import {
  createViewport,
  getUnitsPerPixel,
  type Size,
} from '../../domain/calculator/viewport';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS } from '../../theme/tokens';
import { CalculatorHeader } from './CalculatorHeader';
import { CalculatorKeypad, KEYPAD_HEIGHT } from './CalculatorKeypad';
import { ExpressionList } from './ExpressionList';
import { GraphView } from './GraphView';
import { MarkedPointList } from './MarkedPointList';
import { useCalculatorState } from './useCalculatorState';
import { useGraphScene } from './useGraphScene';
import { useMeasuredSize } from './useMeasuredSize';
import { useRowEditor } from './useRowEditor';
import { ValueTable } from './ValueTable';

export interface CalculatorSheetProps {
  initialState: CalculatorState;
  /** Called after each edit and each finished gesture. */
  onChange: (state: CalculatorState) => void;
  onClose: () => void;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

type Detail = { type: 'points' } | { type: 'table'; rowIndex: number };

const MIN_TWO_COLUMN_WIDTH = 540;
const CONTROL_COLUMN_WIDTH = 320;
/** One row with its result. */
const MIN_LIST_HEIGHT = 66;
const LIST_HEIGHT_RATIO = 0.42;
const DETAIL_HEIGHT_RATIO = 0.55;

/** Returns the size of the area between the graph and the keypad. It is fixed while typing, so that the graph stays still. */
function getPanelStyle(
  availableHeight: number,
  isEditing: boolean,
  hasDetail: boolean,
): ViewStyle {
  if (isEditing) {
    const height = (availableHeight - KEYPAD_HEIGHT) * LIST_HEIGHT_RATIO;
    return { height: Math.max(MIN_LIST_HEIGHT, Math.round(height)) };
  }
  return hasDetail
    ? { height: Math.round(availableHeight * DETAIL_HEIGHT_RATIO) }
    : { maxHeight: Math.round(availableHeight * LIST_HEIGHT_RATIO) };
}

function isWide({ width, height }: Size): boolean {
  return width >= MIN_TWO_COLUMN_WIDTH && width > height;
}

/** Fills its container. Load it with React.lazy: importing it evaluates mathjs. */
export default function CalculatorSheet({
  initialState,
  onChange,
  onClose,
  isExpanded,
  onToggleExpanded,
}: CalculatorSheetProps) {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [bodySize, handleBodyLayout] = useMeasuredSize();
  const [graphSize, handleGraphLayout] = useMeasuredSize();
  const { state, previewState, commitState } = useCalculatorState(
    initialState,
    onChange,
  );
  const { expressions, angleUnit, sliderValues } = state;
  const rows = useMemo(
    () => compileRows({ expressions, angleUnit, sliderValues }),
    [expressions, angleUnit, sliderValues],
  );
  const graph = useGraphScene(rows, state.viewport, graphSize);
  const editor = useRowEditor(expressions, sources =>
    commitState({ expressions: sources }),
  );
  const [detail, setDetail] = useState<Detail | null>(null);
  // A trace is valid only for the rows that it was read from.
  const [trace, setTrace] = useState<{
    point: MarkedPoint | null;
    rows: CompiledRow[];
  } | null>(null);

  function openDetail(newDetail: Detail) {
    editor.setActiveIndex(null);
    setDetail(newDetail);
  }

  function renderPanel() {
    if (detail?.type === 'points' && graph) {
      const { scene, projection } = graph;
      const showPoint = (point: MarkedPoint) => {
        const scale = getUnitsPerPixel(projection);
        setTrace({ point, rows });
        commitState({
          viewport: createViewport(point, scale, projection.size),
        });
      };
      return (
        <MarkedPointList
          scene={scene}
          onSelect={showPoint}
          onBack={() => setDetail(null)}
        />
      );
    }
    if (detail?.type === 'table') {
      const expression = rows[detail.rowIndex]?.expression;
      if (expression?.kind === 'function') {
        return (
          <ValueTable
            source={expressions[detail.rowIndex] ?? ''}
            evaluate={expression.evaluateExpression}
            onBack={() => setDetail(null)}
          />
        );
      }
    }
    return (
      <ExpressionList
        sources={expressions}
        rows={rows}
        editor={editor}
        onPreviewSlider={(letter, value) =>
          previewState({ sliderValues: { ...sliderValues, [letter]: value } })
        }
        onCommitSlider={(letter, value) =>
          commitState({ sliderValues: { ...sliderValues, [letter]: value } })
        }
        onOpenTable={rowIndex => openDetail({ type: 'table', rowIndex })}
      />
    );
  }

  const isEditing = editor.activeState !== null;
  const hasTwoColumns = bodySize !== null && isWide(bodySize);
  const panelStyle = hasTwoColumns
    ? layout.fill
    : bodySize &&
      getPanelStyle(bodySize.height - bottomInset, isEditing, detail !== null);

  return (
    <View role="region" aria-label="Calculator" style={styles.sheet}>
      <CalculatorHeader
        angleUnit={angleUnit}
        isExpanded={isExpanded}
        onChangeAngleUnit={unit => commitState({ angleUnit: unit })}
        onResetView={() =>
          commitState({ viewport: INITIAL_CALCULATOR_STATE.viewport })
        }
        onToggleExpanded={onToggleExpanded}
        onClose={onClose}
      />
      <View
        onLayout={handleBodyLayout}
        style={[layout.fill, hasTwoColumns && styles.columns]}
      >
        <View
          testID="calculator-graph"
          onLayout={handleGraphLayout}
          style={styles.graph}
        >
          {graph && (
            <GraphView
              {...graph}
              tracePoint={trace?.rows === rows ? trace.point : null}
              onPreviewViewport={viewport => previewState({ viewport })}
              onCommitViewport={viewport => commitState({ viewport })}
              onTap={target =>
                setTrace({ point: findTracePoint(graph.scene, target), rows })
              }
              onListPoints={() => openDetail({ type: 'points' })}
            />
          )}
        </View>
        <View
          style={[
            hasTwoColumns ? styles.controlColumn : styles.controlRow,
            !isEditing && { paddingBottom: bottomInset },
          ]}
        >
          <View style={panelStyle}>{renderPanel()}</View>
          {editor.activeState && (
            <CalculatorKeypad
              isInsideList={isInsideList(editor.activeState)}
              bottomInset={bottomInset}
              onCommand={editor.applyCommand}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flex: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  columns: { flexDirection: 'row' },
  graph: { flex: 1, overflow: 'hidden' },
  controlRow: { borderTopWidth: 1, borderColor: colors.border },
  controlColumn: {
    width: CONTROL_COLUMN_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
