import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createAccountServer, createTokens } from '@test/fakes/fakeFamily';
import { Refusal } from '@test/fakes/fakeServer';
import { pressButton, pressControl, typeText } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const CURRENT_YEAR = new Date().getFullYear();

async function renderSignedOut({ preferences, signInMethods = [], signUpRefusal } = {}) {
  const server = createAccountServer();
  server.handleOperation('sendEmailCode', () => undefined);
  server.handleOperation('createSession', ({ body }) => {
    if (body.birthYear === undefined) throw new Refusal('SIGN_UP_REQUIRED');
    if (signUpRefusal) throw new Refusal(signUpRefusal);
    return createTokens();
  });
  const adapters = { ...createFakeAdapters(server), signInMethods };
  return renderApp({ server, adapters, preferences, isSignedIn: false });
}

async function enterEmail(email = 'mei@example.com') {
  await pressButton('Continue with email');
  await typeText('Email address', email);
  await pressButton('Send code');
}

async function enterCode() {
  await enterEmail();
  await typeText('Six-digit code', '123456');
}

async function enterName() {
  await enterCode();
  await typeText('Your name', 'Mei');
  await pressButton('Continue');
}

async function confirmBirthYear(birthYear) {
  await enterName();
  await typeText('Birth year', String(birthYear));
  await pressButton('Continue');
  await pressButton('That’s right');
}

describe('welcome', () => {
  it('changes the language before sign-in', async () => {
    await renderSignedOut();

    await pressButton(/^Language/);
    await pressControl('radio', '繁體中文');

    expect(await screen.findByRole('button', { name: '使用電子郵件繼續' })).toBeOnTheScreen();
  });

  it('offers the name from Sign in with Apple at sign-up', async () => {
    const requestIdToken = async () => ({ idToken: 'id-token', displayName: 'Mei' });
    await renderSignedOut({ signInMethods: [{ provider: 'apple', requestIdToken }] });

    await pressButton('Continue with Apple');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Mei');
  });
});

describe('email code', () => {
  it('normalizes the typed address', async () => {
    const { server } = await renderSignedOut();

    await enterEmail(' Mei＠Example。com ');

    await screen.findByText('Check your email');
    expect(server.listRequests('sendEmailCode')[0].body.email).toBe('mei@example.com');
  });

  it('says what is wrong with an incomplete address', async () => {
    await renderSignedOut();

    await enterEmail('mei@');

    expect(await screen.findByText(/Enter a full address/)).toBeOnTheScreen();
  });

  it('says that a code is wrong', async () => {
    const { server } = await renderSignedOut();
    server.refuseOperation('createSession', 'INVALID_CODE', 401);

    await enterCode();

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });
});

describe('age check', () => {
  it('signs up an adult and shows the empty space list', async () => {
    await renderSignedOut();

    await confirmBirthYear(1985);

    expect(await screen.findByText('Create or join a family space.')).toBeOnTheScreen();
  });

  it('presets no year and gives no hint of the limit', async () => {
    await renderSignedOut();

    await enterName();

    expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('');
    expect(screen.queryByText(/13/)).toBeNull();
  });

  it('refuses a future year before sending it', async () => {
    await renderSignedOut();
    await enterName();

    await typeText('Birth year', String(CURRENT_YEAR + 1));

    expect(screen.getByText(/doesn’t look like a birth year/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('asks about the birthday at exactly 13, and shows the refusal', async () => {
    const { server } = await renderSignedOut({ signUpRefusal: 'UNDER_AGE' });
    await confirmBirthYear(CURRENT_YEAR - 13);

    await pressButton('Not yet');

    expect(await screen.findByText('Not just yet')).toBeOnTheScreen();
    expect(server.listRequests('createSession').at(-1).body.hasHadBirthdayThisYear).toBe(false);
  });

  it('allows no second sign-up on the device after a refusal', async () => {
    await renderSignedOut({ signUpRefusal: 'UNDER_AGE' });
    await confirmBirthYear(CURRENT_YEAR - 12);
    await pressButton('Back to start');

    await enterCode();

    expect(await screen.findByText('Not just yet')).toBeOnTheScreen();
  });

  it('signs in an existing account while sign-up is blocked', async () => {
    const { server } = await renderSignedOut({
      preferences: { signUpBlockedUntil: Date.now() + 60_000_000 },
    });
    server.handleOperation('createSession', () => createTokens());

    await enterCode();

    expect(await screen.findByText('Your spaces')).toBeOnTheScreen();
  });

  it('allows sign-up again once the block has passed', async () => {
    await renderSignedOut({ preferences: { signUpBlockedUntil: Date.now() - 1 } });

    await enterCode();

    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });

  it('keeps the name when the code expires during sign-up', async () => {
    await renderSignedOut({ signUpRefusal: 'CODE_EXPIRED' });
    await confirmBirthYear(1985);

    await pressButton('Send a new code');
    await typeText('Six-digit code', '654321');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Mei');
  });
});

describe('sign-up from an invitation link', () => {
  const preferences = { pendingJoinKey: { code: 'K7QM2XRD' } };

  it('says that the invitation follows', async () => {
    await renderSignedOut({ preferences });

    await enterCode();

    expect(await screen.findByText(/you’ll see your family’s invitation/)).toBeOnTheScreen();
  });

  it('forgets the invitation after an under-age refusal', async () => {
    await renderSignedOut({ preferences, signUpRefusal: 'UNDER_AGE' });
    await confirmBirthYear(CURRENT_YEAR - 12);

    await pressButton('Back to start');

    await screen.findByRole('button', { name: 'Continue with email' });
    expect(screen.queryByText(/You’ve been invited/)).toBeNull();
  });
});
