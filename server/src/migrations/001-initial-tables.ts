export const initialTables = [
  `create table users (
    id uuid primary key,
    email text,
    password_hash text,
    display_name text,
    locale text not null,
    public_key text,
    encrypted_private_key text,
    encrypted_phrase text,
    recovery_hash text,
    created_at timestamptz not null,
    deleted_at timestamptz
  )`,
  `create unique index users_by_email on users (email) where email is not null`,

  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash text not null unique,
    user_id uuid not null references users,
    created_at timestamptz not null
  )`,
  `create index sessions_by_user on sessions (user_id)`,

  `create table devices (
    token text primary key,
    session_id uuid not null references sessions on delete cascade,
    user_id uuid not null references users,
    platform text not null
  )`,
  `create index devices_by_session on devices (session_id)`,

  `create table attempts (
    key text primary key,
    count int not null,
    resets_at timestamptz not null
  )`,

  `create table blocks (
    seq bigint generated always as identity,
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  )`,
  `create index blocks_by_blocked on blocks (blocked_id)`,

  `create table capsules (
    id uuid primary key,
    seq bigint generated always as identity,
    enc_title text not null,
    opens_at timestamptz not null,
    state text not null check (state in ('collecting', 'sealed', 'open')),
    created_by uuid not null references users,
    created_at timestamptz not null,
    sealed_at timestamptz,
    time_lock_public_key text not null,
    time_lock_private_key text not null,
    used_bytes bigint not null default 0,
    next_fade_at timestamptz,
    reminded_at timestamptz
  )`,
  `create index capsules_by_opening on capsules (opens_at) where state <> 'open'`,
  `create index capsules_by_fade on capsules (next_fade_at) where next_fade_at is not null`,

  `create table covers (
    capsule_id uuid primary key references capsules on delete cascade,
    id uuid not null,
    ciphertext text not null
  )`,

  `create table invitations (
    id uuid primary key,
    seq bigint generated always as identity,
    capsule_id uuid not null references capsules on delete cascade,
    token_hash text not null unique,
    pin_hash text not null,
    role text not null,
    state text not null check (state in ('open', 'used', 'revoked', 'expired')),
    enc_secret text not null,
    failed_attempts int not null default 0,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    used_by uuid references users
  )`,
  `create index invitations_by_capsule on invitations (capsule_id, seq)`,

  `create table memberships (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    capsule_id uuid not null references capsules on delete cascade,
    user_id uuid not null references users,
    role text not null check (role in ('owner', 'contributor', 'viewer')),
    status text not null check (status in ('requested', 'active', 'left', 'removed')),
    requested_at timestamptz not null,
    joined_at timestamptz,
    invitation_id uuid,
    key_proof text,
    enc_join_key text,
    member_grant text,
    capsule_grant text,
    unique (user_id, capsule_id),
    check (status <> 'active' or num_nulls(enc_join_key, member_grant, capsule_grant) = 0)
  )`,
  `create index memberships_by_capsule on memberships (capsule_id, seq)`,

  `create table memories (
    id uuid primary key,
    capsule_id uuid not null references capsules,
    author_id uuid not null references users,
    phase text not null check (phase in ('draft', 'committed', 'purged', 'deleted')),
    kind text not null,
    is_surprise boolean not null,
    review text not null check (review in ('pending', 'approved', 'left_out')),
    has_faded boolean not null default false,
    decided_by uuid references users,
    revision int not null default 0,
    enc_meta text not null,
    key_wrap text not null,
    surprise_key_wrap text,
    upload_id uuid not null default gen_random_uuid(),
    media_digest text not null,
    media_bytes bigint not null,
    created_at timestamptz not null,
    submitted_at timestamptz not null,
    fade_at timestamptz not null,
    reminded_at timestamptz,
    deleted_at timestamptz
  )`,
  `create index memories_drafts on memories (capsule_id, submitted_at) where phase = 'draft'`,
  // Each holds the committed memories. Its name in the condition lets a query ask for it alone.
  ...Object.entries({
    newest: 'created_at',
    newest_by_review: 'review, created_at',
    newest_by_author: 'author_id, created_at',
    newest_by_kind: 'kind, created_at',
    fading: 'fade_at, created_at',
    fading_by_review: 'review, fade_at, created_at',
    fading_by_author: 'author_id, review, fade_at, created_at',
    fading_by_kind: 'kind, review, fade_at, created_at',
  }).map(
    ([name, columns]) =>
      `create index memories_${name} on memories (capsule_id, ${columns}, id)
      where phase in ('committed', '${name}')`,
  ),

  `create table media (
    id uuid primary key,
    memory_id uuid not null references memories on delete cascade,
    part text not null,
    bytes int not null,
    duration_ms int,
    unique (memory_id, part)
  )`,

  `create table segments (
    object_key text primary key,
    media_id uuid not null references media on delete cascade,
    position int not null,
    bytes int not null,
    sha256 text not null,
    unique (media_id, position)
  )`,

  `create table object_removals (
    object_key text primary key,
    not_before timestamptz
  )`,

  `create table memory_tallies (
    capsule_id uuid not null references capsules on delete cascade,
    author_id uuid not null,
    kind text not null,
    is_surprise boolean not null,
    review text not null,
    count int not null,
    primary key (capsule_id, author_id, kind, is_surprise, review)
  )`,

  `create table activity (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    capsule_id uuid not null references capsules on delete cascade,
    type text not null,
    at timestamptz not null,
    actor_id uuid,
    subject_id uuid,
    memory_id uuid,
    role text,
    opens_at timestamptz
  )`,
  `create index activity_by_capsule on activity (capsule_id, seq)`,

  `create table notices (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    capsule_id uuid not null references capsules on delete cascade,
    type text not null,
    at timestamptz not null,
    actor_id uuid,
    due_at timestamptz,
    memory_count int
  )`,
  `create index notices_by_user on notices (user_id, seq)`,
  `create index notices_by_capsule on notices (capsule_id)`,
];
