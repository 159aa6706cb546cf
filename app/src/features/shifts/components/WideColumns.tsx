import type {ReactNode} from 'react';

import {Columns} from '../../../components/ui';
import {useIsWideLayout} from '../../../utils/theme';

/** Side by side on a tablet; on a phone, children stack in their parent. */
export function WideColumns({children}: {children: ReactNode}) {
  return useIsWideLayout() ? <Columns>{children}</Columns> : children;
}
