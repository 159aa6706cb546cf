import type {ReactNode} from 'react';

import {type ReadResult, useApiQuery} from '../../hooks/useApiQuery';
import type {ApiClient} from '../../services/api/apiClient';
import {QueryScreen} from './QueryScreen';

type RecordMethod = 'getBranch' | 'getCategory' | 'getMember' | 'getProduct' | 'getWarehouse';

interface RecordFormScreenProps<Method extends RecordMethod> {
  /** Shown until the record has loaded. */
  title: string;
  method: Method;
  /** Undefined for a new record. */
  recordId: string | undefined;
  children: (record?: ReadResult<Method>) => ReactNode;
}

/** Loads the record that a form edits. children render their own Screen. */
export function RecordFormScreen<Method extends RecordMethod>({
  title,
  method,
  recordId = '',
  children,
}: RecordFormScreenProps<Method>) {
  const args = [recordId] as Parameters<ApiClient[Method]>;
  const query = useApiQuery(method, args, {enabled: recordId !== ''});
  return recordId ? (
    <QueryScreen title={title} query={query}>
      {children}
    </QueryScreen>
  ) : (
    children()
  );
}
