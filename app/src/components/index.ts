export { useAnnouncement } from './accessibility';
export * from './color/ColorPicker';
export * from './color/ColorSwatch';
export * from './color/KelvinSlider';
export * from './content/CodeDisplay';
export * from './content/CopyField';
export * from './content/copyText';
export * from './content/NumberedSteps';
export * from './controls/Button';
export * from './controls/Chip';
export * from './controls/ChipRow';
export * from './controls/IconButton';
export * from './controls/PowerButton';
export * from './controls/SegmentedControl';
export * from './controls/SliderRow';
export * from './controls/Switch';
export * from './feedback/Badge';
export * from './feedback/Banner';
export * from './feedback/ProgressBar';
export * from './feedback/QueryStates';
export * from './feedback/ScreenStates';
export type { Tone } from './feedback/tones';
export { ButtonField } from './fields/ButtonField';
export { FieldError } from './fields/FieldFrame';
export * from './fields/PickerField';
export * from './fields/SearchField';
export * from './fields/TargetPicker';
export * from './fields/TextField';
export * from './fields/useSearch';
export * from './haptics';
export * from './Icon';
export * from './KeepAwake';
export * from './layout/BottomFade';
export { Card, Divider } from './layout/Card';
export * from './layout/FieldRow';
export * from './layout/Headers';
export * from './layout/ListRow';
export * from './layout/Screen';
export * from './layout/SectionCard';
export * from './layout/Tiles';
export * from './layout/TruncatedList';
export * from './layout/useIsLargeText';
export * from './layout/VirtualList';
export * from './overlays/ListSheet';
export * from './overlays/OverlayHost';
export {
  confirmAction,
  type MenuOption,
  promptForName,
  showOptionsMenu,
  showToast,
} from './overlays/overlayStore';
export * from './overlays/runWithErrorToast';
export * from './overlays/Sheet';
export * from './overlays/TextPromptSheet';
export * from './overlays/useAsyncAction';
export * from './overlays/useDiscardGuard';
export * from './overlays/useSheet';
export * from './previews/House';
export * from './previews/LedRow';
export * from './Text';
export * from './useBackOverride';
export * from './useCurrentTime';
export * from './usePullToRefresh';
