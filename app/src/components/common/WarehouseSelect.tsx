import {getWarehouseOptions, useWarehouses} from '../../hooks/useWarehouses';
import {Select, type SelectProps} from '../ui';

interface WarehouseSelectProps extends Omit<SelectProps<string>, 'options' | 'label'> {
  label?: string;
  /** Without it, lists the warehouses of every branch that the member may access. */
  branchId?: string;
  /** The label of a first option whose value is "", such as "All warehouses". */
  emptyOptionLabel?: string;
}

export function WarehouseSelect({
  label = 'Warehouse',
  branchId,
  emptyOptionLabel,
  ...props
}: WarehouseSelectProps) {
  const options = getWarehouseOptions(useWarehouses(branchId).data?.items ?? []);
  return (
    <Select
      icon="warehouse"
      label={label}
      options={emptyOptionLabel ? [{value: '', label: emptyOptionLabel}, ...options] : options}
      {...props}
    />
  );
}
