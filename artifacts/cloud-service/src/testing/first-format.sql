-- A pg_dump of the first database format, after one sign-in, one hand-over and one flight.
-- Every later release must open it whole, so never edit or regenerate it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.access_tokens (
    hash text NOT NULL,
    sign_in_id text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.control_sessions (
    id text DEFAULT gen_random_uuid() NOT NULL,
    drone_id text NOT NULL,
    user_id text NOT NULL,
    state text NOT NULL,
    started_at timestamp(3) with time zone NOT NULL,
    ended_at timestamp(3) with time zone,
    end_reason text,
    detail text
);
CREATE TABLE public.drones (
    id text DEFAULT gen_random_uuid() NOT NULL,
    org_id text NOT NULL,
    serial text NOT NULL,
    name text NOT NULL,
    make text NOT NULL,
    model text NOT NULL,
    last_seen_at timestamp(3) with time zone NOT NULL,
    last_telemetry jsonb
);
CREATE TABLE public.flight_points (
    flight_id text NOT NULL,
    ts timestamp(3) with time zone NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    alt_agl double precision,
    h_speed double precision,
    battery_pct integer
);
CREATE TABLE public.flights (
    id text DEFAULT gen_random_uuid() NOT NULL,
    org_id text NOT NULL,
    drone_id text NOT NULL,
    state text NOT NULL,
    started_at timestamp(3) with time zone NOT NULL,
    ended_at timestamp(3) with time zone NOT NULL,
    duration_s integer DEFAULT 0 NOT NULL,
    max_alt_m double precision DEFAULT 0 NOT NULL,
    distance_m double precision DEFAULT 0 NOT NULL,
    start_place_name text,
    point_count integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.organisations (
    id text NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.sign_ins (
    id text DEFAULT gen_random_uuid() NOT NULL,
    user_id text NOT NULL,
    refresh_hash text NOT NULL,
    previous_refresh_hash text,
    rotation_salt text NOT NULL,
    sealed_provider_token text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id text DEFAULT gen_random_uuid() NOT NULL,
    org_id text NOT NULL,
    subject text,
    email text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL,
    units text DEFAULT 'metric'::text NOT NULL,
    deletion_requested_at timestamp(3) with time zone
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, 'a07862e0b865591230dc28237816531bba8f2b1eecbaa5322fa34994fe9de175', 1799237956209);
INSERT INTO public.access_tokens VALUES
	('fXwMLIZ3VIt6D6r0ILs00FrDRCqk_P9d3TjnHIlH90A', '74cf7fef-3c35-4b1a-b01b-b06e3d3a245c', '2999-01-01 00:00:00+00');
INSERT INTO public.control_sessions VALUES
	('86b2943b-e44e-45ac-a743-d4dc73b8b9d9', '41b248c9-bcb6-405e-bfc2-aa6f76061c48', 'd67b1587-bdf9-48d5-9777-ac97c8232927', 'ended', '2027-01-06 12:47:48.835+00', '2027-01-06 12:47:55.171+00', 'released', NULL);
INSERT INTO public.drones VALUES
	('41b248c9-bcb6-405e-bfc2-aa6f76061c48', '282fdbf52f4895fc0c3e90a1', 'SIM-0001', 'Simulator SIM-0001', 'DJI', 'Mavic 3 Enterprise', '2027-01-06 12:48:02.77+00', '{"ts": "2027-01-06T12:48:02.745Z", "lat": 52.4735, "lon": 13.4035, "altAgl": 0, "altMsl": 48, "hSpeed": 0, "vSpeed": 0, "droneId": "41b248c9-bcb6-405e-bfc2-aa6f76061c48", "gpsSats": 17, "heading": 0, "homeLat": 52.4735, "homeLon": 13.4035, "batteryV": 17.15, "isFlying": false, "signalPct": 100, "batteryPct": 99, "flightMode": "Ground"}');
INSERT INTO public.flight_points VALUES
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:29.756+00', 52.4735, 13.4035, 0.01, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:30.83+00', 52.4735, 13.4035, 3.14, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:31.827+00', 52.4735, 13.4035, 7.13, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:32.843+00', 52.4735, 13.4035, 9.73, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:33.84+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:34.835+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:35.839+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:36.836+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:37.833+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:38.828+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:39.833+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:40.827+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:41.841+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:42.844+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:43.844+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:44.829+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:45.839+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:46.839+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:47.83+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:48.833+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:49.847+00', 52.4735, 13.4035, 10.05, 0, 100),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:50.841+00', 52.4735, 13.4035, 10.05, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:51.838+00', 52.4735, 13.4035, 10.05, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:52.836+00', 52.4735, 13.4035, 10.05, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:53.83+00', 52.4735, 13.4035, 10.05, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:54.841+00', 52.4735, 13.4035, 10.05, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:55.839+00', 52.4735, 13.4035, 9.31, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:56.83+00', 52.4735, 13.4035, 6.33, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:57.833+00', 52.4735, 13.4035, 3.32, 0, 99),
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '2027-01-06 12:47:58.833+00', 52.4735, 13.4035, 0.84, 0, 99);
INSERT INTO public.flights VALUES
	('db61cd46-98ee-4df6-8895-0adac8e5fe93', '282fdbf52f4895fc0c3e90a1', '41b248c9-bcb6-405e-bfc2-aa6f76061c48', 'finished', '2027-01-06 12:47:29.756+00', '2027-01-06 12:47:59.542+00', 30, 10.05, 0, 'Tempelhof', 30);
INSERT INTO public.organisations VALUES
	('282fdbf52f4895fc0c3e90a1', 'Survey Team');
INSERT INTO public.sign_ins VALUES
	('74cf7fef-3c35-4b1a-b01b-b06e3d3a245c', 'd67b1587-bdf9-48d5-9777-ac97c8232927', '7coguF_txCE_ADCCQbAA4K88Mpp-c8tMvZosZAoUnKs', NULL, 'EGtK-IQjQ0lQ7t5ya-Il4wQTGzcGCZVyAN5b2s8nAcM', 'DRxqXFDroOtNkgLKk35gkJiTbx1kWqk9E1LkVyY2WFh7-luL9uP05Kwu_mbTqFFkAo9Ml7qBF8jtMrSw88375Gny5UCChiM', '2999-01-01 00:00:00+00');
INSERT INTO public.users VALUES
	('d67b1587-bdf9-48d5-9777-ac97c8232927', '282fdbf52f4895fc0c3e90a1', '31cb3e822500a0a05a02de7c', 'operator@example.test', 'First Operator', 'operator', 'imperial', '2027-01-06 12:48:02.815+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.access_tokens
    ADD CONSTRAINT access_tokens_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.control_sessions
    ADD CONSTRAINT control_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.drones
    ADD CONSTRAINT drones_identity UNIQUE (org_id, serial);
ALTER TABLE ONLY public.drones
    ADD CONSTRAINT drones_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.flight_points
    ADD CONSTRAINT flight_points_flight_id_ts_pk PRIMARY KEY (flight_id, ts);
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.organisations
    ADD CONSTRAINT organisations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_previous_refresh UNIQUE (previous_refresh_hash);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_refresh UNIQUE (refresh_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_identity UNIQUE (org_id, subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX access_tokens_by_sign_in ON public.access_tokens USING btree (sign_in_id);
CREATE INDEX control_sessions_by_drone ON public.control_sessions USING btree (drone_id, started_at);
CREATE INDEX flights_by_drone ON public.flights USING btree (drone_id, started_at, id);
CREATE INDEX flights_by_organisation ON public.flights USING btree (org_id, started_at, id);
CREATE INDEX sign_ins_by_user ON public.sign_ins USING btree (user_id);
ALTER TABLE ONLY public.access_tokens
    ADD CONSTRAINT access_tokens_sign_in_id_sign_ins_id_fk FOREIGN KEY (sign_in_id) REFERENCES public.sign_ins(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.control_sessions
    ADD CONSTRAINT control_sessions_drone_id_drones_id_fk FOREIGN KEY (drone_id) REFERENCES public.drones(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.control_sessions
    ADD CONSTRAINT control_sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.drones
    ADD CONSTRAINT drones_org_id_organisations_id_fk FOREIGN KEY (org_id) REFERENCES public.organisations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.flight_points
    ADD CONSTRAINT flight_points_flight_id_flights_id_fk FOREIGN KEY (flight_id) REFERENCES public.flights(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_drone_id_drones_id_fk FOREIGN KEY (drone_id) REFERENCES public.drones(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_org_id_organisations_id_fk FOREIGN KEY (org_id) REFERENCES public.organisations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_org_id_organisations_id_fk FOREIGN KEY (org_id) REFERENCES public.organisations(id) ON DELETE CASCADE;
