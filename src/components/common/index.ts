// Sign-in loads all of this. Parts that bring a large library (FormField, TextField, PagedList) are
// imported from their own files instead.
export { Badge } from './Badge';
export { Button, IconButton } from './Button';
export { Card, CardRow } from './Card';
export { CheckboxRow } from './CheckboxRow';
export { ConfirmDialog, PlainDialog } from './ConfirmDialog';
export { DayStrip } from './DayStrip';
export { DetailRows } from './DetailRows';
export { Halo } from './Halo';
export { Icon, IconTile } from './Icon';
export { Initials } from './Initials';
export { EmergencyNotice, ErrorNotice, Notice } from './Notice';
export { OfflineBanner } from './OfflineBanner';
export { Screen } from './Screen';
export { SegmentedControl } from './SegmentedControl';
export { EmptyState, ErrorState, LoadingState, QueryView } from './States';
export { TabBar, tabIcon } from './TabBar';
export { Heading, Text } from './Text';
export { TimeGrid } from './TimeGrid';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
