-- Rows that release 1.0.0 stored through its API, written by pg_dump.
INSERT INTO public.uploads (id, owner_id, purpose, width, height, placeholder, created_at) VALUES
	('327d1176-c41c-41fa-a4c6-c1f30e4ec589', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'listing', 800, 600, '', '2027-01-11 03:36:42.307538+00'),
	('d37287ae-4255-45ae-92e2-7a4836a552c1', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'listing', 800, 600, '', '2027-01-11 03:36:43.122121+00'),
	('fe29b0b1-1bbc-4b8e-aaea-1d081dace407', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'listing', 800, 600, '', '2027-01-11 03:36:43.144097+00'),
	('0005c1a9-f724-40c4-a990-a20e0a7ce8ee', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'message', 800, 600, '', '2027-01-11 03:36:44.32546+00');
INSERT INTO public.users (id, display_name, email, password_hash, banned_email_digest, avatar_id, home_lat, home_lng, home_label, home_country_code, radius_km, rating_sum, rating_count, is_moderator, created_at, suspended_at, deleted_at) VALUES
	('0e7aa61f-7da3-4d6c-b6e3-ac5c2db138e7', 'Nour', 'e98a5bf28a8c4f07a23c716ab30a096a@example.com', NULL, NULL, NULL, 31.9522, 35.9284, 'Amman', 'JO', 10, 0, 0, false, '2027-01-11 03:36:42.30183+00', NULL, NULL),
	('0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'Omar', '05062cc272f140a9a00653266c241629@example.com', NULL, NULL, NULL, 31.9522, 35.9284, 'Amman', 'JO', 10, 5, 1, false, '2027-01-11 03:36:42.297836+00', NULL, NULL),
	('259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'Layla', 'private-address@example.com', NULL, NULL, NULL, 31.951357, 35.924681, 'Private label', 'JO', 10, 4, 1, true, '2027-01-11 03:36:42.279543+00', NULL, NULL);
INSERT INTO public.reports (id, reporter_id, reported_user_id, target_type, target_id, reason, details, status, is_content_removed, created_at, closed_at) VALUES
	('535a3825-a53c-4c32-be2d-c175e9596f1d', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'listing', 'fcaebb0d-f200-4981-8d12-8fa11cab8f7a', 'other', '', 'open', false, '2027-01-11 03:36:43.957701+00', NULL),
	('a505621c-e6e3-41e4-85a5-203438946a80', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'listing', '21ee814a-f3f6-48ba-a16a-dee8fcec7305', 'other', '', 'dismissed', false, '2027-01-11 03:36:43.979549+00', '2027-01-11 03:36:44.394001+00');
INSERT INTO public.audit_entries (id, action, moderator_id, member_id, report_id, created_at) VALUES
	('e8026280-07c9-4710-909e-71808947bdec', 'report_dismissed', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'a505621c-e6e3-41e4-85a5-203438946a80', '2027-01-11 03:36:44.400202+00');
INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('0e7aa61f-7da3-4d6c-b6e3-ac5c2db138e7', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '2027-01-11 03:36:44.430646+00');
INSERT INTO public.listings (id, owner_id, client_id, title, description, category, condition, type, price_minor, currency, wants, lat, lng, public_lat, public_lng, search_vector, status, counterparty_id, created_at, updated_at) VALUES
	('21ee814a-f3f6-48ba-a16a-dee8fcec7305', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', NULL, 'Film camera', '', 'home', 'good', 'both', 45000, 'JOD', 'A chair', 31.9522, 35.9284, 31.951888, 35.927823, '''camera'' ''film''', 'active', NULL, '2027-01-11 03:36:43.064861+00', '2027-01-11 03:36:43.064866+00'),
	('fcaebb0d-f200-4981-8d12-8fa11cab8f7a', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', NULL, 'Blue reading chair', '', 'home', 'good', 'both', 45000, 'JOD', 'A film camera', 31.951357, 35.924681, 31.951888, 35.924644, '''blue'' ''chair'' ''reading''', 'active', NULL, '2027-01-11 03:36:43.133301+00', '2027-01-11 03:36:43.133304+00'),
	('41ed1f55-95dc-49f1-8631-65a2976c7b40', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', NULL, 'Blue reading chair', '', 'home', 'good', 'both', 45000, 'JOD', 'A film camera', 31.951357, 35.924681, 31.951888, 35.924644, '''blue'' ''chair'' ''reading''', 'completed', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '2027-01-11 03:36:43.157996+00', '2027-01-11 03:36:43.487738+00');
INSERT INTO public.conversations (id, listing_id, seller_id, buyer_id, last_sequence_number, last_activity_at, delivered_to_seller, read_by_seller, unread_by_seller, delivered_to_buyer, read_by_buyer, unread_by_buyer, created_at) VALUES
	('b223f49b-55b9-4138-b161-63b8c4cbc774', '41ed1f55-95dc-49f1-8631-65a2976c7b40', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 5, '2027-01-11 03:36:44.509292+00', 0, 0, 5, 0, 0, 0, '2027-01-11 03:36:43.225951+00');
INSERT INTO public.deals (id, conversation_id, seller_id, buyer_id, status, created_at) VALUES
	('08902cfc-8afd-4985-af77-b639cc55c8fa', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'confirmed', '2027-01-11 03:36:43.51065+00');
INSERT INTO public.favorites (user_id, listing_id, created_at) VALUES
	('0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'fcaebb0d-f200-4981-8d12-8fa11cab8f7a', '2027-01-11 03:36:43.92425+00');
INSERT INTO public.job_outbox (id, name, arguments, retry_count, retry_at, created_at) VALUES
	('c10d69aa-cd93-4687-a023-3eba4e1a5744', 'notify_of_unread_message', '[[{"__type__": "uuid", "__value__": {"hex": "b223f49b55b94138b16163b8c4cbc774"}}, {"__type__": "uuid", "__value__": {"hex": "0b606cd3b8ce4afcb59d4d48aa6cd1a4"}}], {}]', 0, '2027-01-11 03:36:49.516844+00', '2027-01-11 03:36:44.517083+00');
INSERT INTO public.listing_photos (listing_id, "position", upload_id) VALUES
	('21ee814a-f3f6-48ba-a16a-dee8fcec7305', 0, '327d1176-c41c-41fa-a4c6-c1f30e4ec589'),
	('fcaebb0d-f200-4981-8d12-8fa11cab8f7a', 0, 'd37287ae-4255-45ae-92e2-7a4836a552c1'),
	('41ed1f55-95dc-49f1-8631-65a2976c7b40', 0, 'fe29b0b1-1bbc-4b8e-aaea-1d081dace407');
INSERT INTO public.login_sessions (id, user_id, push_token, refresh_generation, refreshed_at, created_at) VALUES
	('5e43395a-fae2-43dc-a640-ce31591ea140', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', NULL, 0, '2027-01-11 03:36:42.286344+00', '2027-01-11 03:36:42.286349+00'),
	('c2d82259-f7f4-4d9b-a39f-919740a5fca6', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', NULL, 0, '2027-01-11 03:36:42.299723+00', '2027-01-11 03:36:42.299728+00'),
	('2a08b84f-acf4-4c12-9526-01b5c16c7a60', '0e7aa61f-7da3-4d6c-b6e3-ac5c2db138e7', NULL, 0, '2027-01-11 03:36:42.303114+00', '2027-01-11 03:36:42.303117+00');
INSERT INTO public.offers (id, conversation_id, sender_id, recipient_id, client_id, countered_offer_id, kind, amount_minor, currency, payer, status, end_reason, created_at, updated_at) VALUES
	('857a94ce-a63d-4a2d-8333-db11e65246e8', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'bf238333-df5a-4601-a4bc-89b627ae4230', NULL, 'price', 1000, 'JOD', 'buyer', 'completed', NULL, '2027-01-11 03:36:43.323799+00', '2027-01-11 03:36:43.498832+00');
INSERT INTO public.messages (id, conversation_id, sequence_number, sender_id, client_id, kind, text, upload_id, lat, lng, offer_id, is_removed, sent_at, read_at) VALUES
	('6150c182-7966-437a-8d76-78e50a5664c4', 'b223f49b-55b9-4138-b161-63b8c4cbc774', 1, '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'offer:857a94ce-a63d-4a2d-8333-db11e65246e8', 'offer', NULL, NULL, NULL, NULL, '857a94ce-a63d-4a2d-8333-db11e65246e8', false, '2027-01-11 03:36:43.341571+00', NULL),
	('206ab34b-c505-4377-ae35-ba915bce7dea', 'b223f49b-55b9-4138-b161-63b8c4cbc774', 2, '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '1', 'text', 'عندي iPhone 13 للبيع 🙂', NULL, NULL, NULL, NULL, false, '2027-01-11 03:36:44.312037+00', NULL),
	('1c810377-39d1-42bb-9c95-ace70d8315ef', 'b223f49b-55b9-4138-b161-63b8c4cbc774', 3, '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '2', 'photo', NULL, '0005c1a9-f724-40c4-a990-a20e0a7ce8ee', NULL, NULL, NULL, false, '2027-01-11 03:36:44.340024+00', NULL),
	('fd255bfd-4155-4a2a-b0bd-afc8cf9f4761', 'b223f49b-55b9-4138-b161-63b8c4cbc774', 4, '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '3', 'location', NULL, NULL, 31.95, 35.92, NULL, false, '2027-01-11 03:36:44.350987+00', NULL),
	('b5d1a9c4-be03-4180-93fa-c63f0f844a3e', 'b223f49b-55b9-4138-b161-63b8c4cbc774', 5, '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '4', 'text', 'Thanks!', NULL, NULL, NULL, NULL, false, '2027-01-11 03:36:44.509292+00', NULL);
INSERT INTO public.notifications (id, user_id, kind, target_id, actor_id, subject, body, is_read, created_at) VALUES
	('bd5b067a-9ef1-4eb2-aff3-ceaebb668871', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'offer_received', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'Blue reading chair', '', false, '2027-01-11 03:36:44.155014+00'),
	('a79c1079-4f1d-4deb-9c5a-914745b49696', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'offer_accepted', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'Blue reading chair', '', false, '2027-01-11 03:36:44.166754+00'),
	('4b177bbf-06b0-45c7-9b4e-a39e45acfc1d', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'offer_completed', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'Blue reading chair', '', false, '2027-01-11 03:36:44.178343+00'),
	('241449ee-61a5-49e8-b2c4-f68bf877b144', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'completed', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'Blue reading chair', '', false, '2027-01-11 03:36:44.187645+00'),
	('a1d663d2-2a80-492f-9d5f-cf6bab9cb1b3', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'review_received', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'Blue reading chair', '', false, '2027-01-11 03:36:44.195119+00'),
	('0215c0e4-289d-4b2b-a86b-bf24b78fdf7d', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'review_received', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'Blue reading chair', '', false, '2027-01-11 03:36:44.207212+00'),
	('46105ab8-2b6b-43c2-9689-fe0a7fd79077', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'saved_search', '21ee814a-f3f6-48ba-a16a-dee8fcec7305', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'Film camera', '', false, '2027-01-11 03:36:44.224984+00'),
	('e99dd2c1-5058-4b4e-beaf-bf6e639a22b5', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'match', '21ee814a-f3f6-48ba-a16a-dee8fcec7305', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'Film camera', 'Blue reading chair', false, '2027-01-11 03:36:44.234476+00'),
	('67ba2001-fbb1-418b-a3e3-e5f6ff72847d', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'match', 'fcaebb0d-f200-4981-8d12-8fa11cab8f7a', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'Blue reading chair', 'Film camera', false, '2027-01-11 03:36:44.244206+00'),
	('a2bbf6df-ecfb-4f9c-8ae3-aa6d23955adc', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'message', 'b223f49b-55b9-4138-b161-63b8c4cbc774', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '', 'Location', false, '2027-01-11 03:36:44.350987+00');
INSERT INTO public.notified_matches (listing_id, other_listing_id) VALUES
	('21ee814a-f3f6-48ba-a16a-dee8fcec7305', 'fcaebb0d-f200-4981-8d12-8fa11cab8f7a'),
	('fcaebb0d-f200-4981-8d12-8fa11cab8f7a', '21ee814a-f3f6-48ba-a16a-dee8fcec7305');
INSERT INTO public.offer_items (offer_id, "position", offer_status, listing_id, title, photo_id) VALUES
	('857a94ce-a63d-4a2d-8333-db11e65246e8', 0, 'completed', '41ed1f55-95dc-49f1-8631-65a2976c7b40', 'Blue reading chair', 'fe29b0b1-1bbc-4b8e-aaea-1d081dace407');
INSERT INTO public.preferences (user_id, language, theme, notify_messages, notify_listings, updated_at) VALUES
	('259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'en', 'system', true, true, '2027-01-11 03:36:42.282188+00'),
	('0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 'en', 'system', true, true, '2027-01-11 03:36:42.298814+00'),
	('0e7aa61f-7da3-4d6c-b6e3-ac5c2db138e7', 'en', 'system', true, true, '2027-01-11 03:36:42.302424+00');
INSERT INTO public.report_snapshots (report_id, title, text, message_kind, lat, lng) VALUES
	('535a3825-a53c-4c32-be2d-c175e9596f1d', 'Blue reading chair', 'A film camera', NULL, NULL, NULL),
	('a505621c-e6e3-41e4-85a5-203438946a80', 'Film camera', 'A chair', NULL, NULL, NULL);
INSERT INTO public.report_snapshot_photos (report_id, "position", upload_id) VALUES
	('535a3825-a53c-4c32-be2d-c175e9596f1d', 0, 'd37287ae-4255-45ae-92e2-7a4836a552c1'),
	('a505621c-e6e3-41e4-85a5-203438946a80', 0, '327d1176-c41c-41fa-a4c6-c1f30e4ec589');
INSERT INTO public.reset_codes (user_id, code_digest, attempt_count, expires_at) VALUES
	('259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'b99f9125fda15873cb344eae9cf7bc0b67ba6961222a6cf72142c9690cd85e8d', 0, '2027-01-11 03:46:44.482061+00');
INSERT INTO public.reviews (id, deal_id, author_id, subject_id, rating, text, created_at) VALUES
	('251ddd15-c627-4b6b-8634-bac8805215b1', '08902cfc-8afd-4985-af77-b639cc55c8fa', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', 5, '', '2027-01-11 03:36:43.882073+00'),
	('c78757eb-4787-44a8-bad9-c95254eefacb', '08902cfc-8afd-4985-af77-b639cc55c8fa', '0b606cd3-b8ce-4afc-b59d-4d48aa6cd1a4', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 4, '', '2027-01-11 03:36:43.898475+00');
INSERT INTO public.saved_searches (id, user_id, q, category, type, max_price, currency, notified_at, created_at) VALUES
	('ee5f60a3-d4fb-4ab4-a0d8-23f7373d1ad8', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0', 'camera', NULL, NULL, NULL, NULL, '2027-01-11 03:36:44.049401+00', '2027-01-11 03:36:43.941548+00');
INSERT INTO public.socket_connections (socket_id, login_session_id, expires_at) VALUES
	('yGLv1H_tg4uaj1kYAAAA', 'c2d82259-f7f4-4d9b-a39f-919740a5fca6', '2027-01-11 03:51:42+00');
INSERT INTO public.upload_grants (upload_id, user_id) VALUES
	('0005c1a9-f724-40c4-a990-a20e0a7ce8ee', '259e2447-40fd-4dfd-aec3-5210ed3c8cd0');
