import {useMutation, useQuery} from '@tanstack/react-query';
import {listTestLogins} from '../../../test/support/devServer';
import {SERVER_URL} from '../serverUrl';
import {Section} from './Section';

export function LoginSection({signIn}: {signIn(phone: string): Promise<void>}) {
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => listTestLogins(SERVER_URL),
  });
  const signInMutation = useMutation({mutationFn: signIn});
  return (
    <Section title="Test logins">
      {!logins.data && (
        <p className="caption">Waiting for the server at {SERVER_URL}…</p>
      )}
      {logins.data?.map(({role, name, phone}) => (
        <div key={phone} className="row">
          <p>
            {name} <span className="caption">{phone}</span>
          </p>
          <button
            disabled={signInMutation.isPending}
            onClick={() => signInMutation.mutate(phone)}>
            Use {role}
          </button>
        </div>
      ))}
      {signInMutation.error && (
        <p role="alert">Could not sign in: {signInMutation.error.message}</p>
      )}
    </Section>
  );
}
