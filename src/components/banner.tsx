import { applyOpacity, opacities, type Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { Notice, type Action } from './notice';
import { Text } from './text';

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

export function Banner({
  title,
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
}: BannerProps) {
  const toneStyle = {
    backgroundColor: applyOpacity(tone, opacities.wash),
    borderColor: applyOpacity(tone, opacities.badgeBorder),
  };
  return (
    <Notice
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      icon={icon}
      tone={tone}
      action={action}
      style={toneStyle}
    >
      <Text variant="chip" color={tone}>
        {title}
      </Text>
      {message ? (
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      ) : null}
    </Notice>
  );
}
