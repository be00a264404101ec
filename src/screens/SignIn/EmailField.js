import TextField from '../../components/TextField';

export default function EmailField(fieldProps) {
  return (
    <TextField
      label="E-mail"
      placeholder="name@company.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}
