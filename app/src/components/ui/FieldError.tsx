import {Text} from './Text';

export function FieldError({message}: {message: string | undefined}) {
  return message ? (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  ) : null;
}
