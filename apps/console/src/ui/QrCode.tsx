import { Box } from '@mantine/core';
import { QRCode } from 'react-qr-code';

const QR_SIZE = 216;
const QUIET_ZONE = 16;

/** Dark on white in both themes, which is all that some scanners read. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <Box
      role="img"
      aria-label={label}
      w={QR_SIZE}
      h={QR_SIZE}
      p={QUIET_ZONE}
      bg="white"
      bdrs="lg"
      style={{ outline: 'var(--hairline)' }}
    >
      <QRCode aria-hidden value={value} size={QR_SIZE - 2 * QUIET_ZONE} level="M" />
    </Box>
  );
}
