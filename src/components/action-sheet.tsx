import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './divider';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import type { Action } from './notice';
import { Sheet } from './sheet';

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly (Action & { icon: IconName; destructive?: boolean })[];
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...appearance }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <ListRow
              {...appearance}
              title={label}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
