-- What release 0.1.0 stored after a short day's trade, as pg_dump wrote it. Beside it are its
-- pictures, its payment stand-in's journal, and what its API answered. Never edit them.
INSERT INTO public.users VALUES
	('9634e785-dedf-4bd6-9bb0-f00311271e16', 'partner@example.com', 'Test partner', NULL, NULL, 'partner', 'approved', '$argon2id$v=19$m=19456,t=2,p=1$6PUj6qeNsqvU1yV77FxSvQ$m4Cea6LZEdGmc6jXx9iXl/DM9XkfV6qq/6ZAtKlG528', NULL, '{"deal": true, "new_arrival": true, "order_status": true}', NULL, NULL, NULL, '2027-01-11 06:58:28.807+00'),
	('69b71d76-ced4-40a3-bd8d-3051c4fc69e9', 'leaver@example.com', 'Test leaver', NULL, NULL, 'customer', 'approved', '$argon2id$v=19$m=19456,t=2,p=1$zuCJLH4WzKxQLHXuDg2Gqg$L80CQ/7VJn31QBiJzP2gOFFyZHdaWDweuje5IkcJooM', NULL, '{"deal": true, "new_arrival": true, "order_status": true}', NULL, NULL, '2027-01-11 06:58:29.688+00', '2027-01-11 06:58:29.366+00'),
	('8b1a5977-94c9-4620-a92c-812ed84b08ac', 'customer@example.com', 'Test customer', '0300 1234567', '604add47-a636-467b-b43c-f1190482e74a.jpg', 'customer', 'approved', '$argon2id$v=19$m=19456,t=2,p=1$6q/Jw5g1kL5rHi0LEmx1RA$P/SgyNAwPxGB9iSh3YxPNCCIdq51ZPM/3uPIOkrMsl0', NULL, '{"deal": false, "new_arrival": true, "order_status": true}', NULL, NULL, NULL, '2027-01-11 06:58:27.088+00'),
	('c26bfd07-abfd-4522-b55d-4226d32cde63', 'retailer@example.com', 'Test retailer', NULL, NULL, 'retailer', 'approved', '$argon2id$v=19$m=19456,t=2,p=1$fofEvfodljfY2JICNGGBDQ$oG4iF0/eD9K+8+9kqvVhlSFTcaGFQJQT1CnDSxBIkf0', NULL, '{"deal": true, "new_arrival": true, "order_status": true}', 'Test shop', '{"lat": 31.55, "lng": 74.34, "city": "Lahore", "line1": "1 Mall Road"}', NULL, '2027-01-11 06:58:27.784+00');
INSERT INTO public.addresses OVERRIDING SYSTEM VALUE VALUES
	('1c4ea12b-451b-4a67-9c46-201c7a65dbe0', 1, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'Home', '2 Canal Road', 'Lahore', NULL, 31.52, 74.35, true);
INSERT INTO public.admins VALUES
	('3cdb8a94-1f9a-472b-b109-91b3a9f81b99', 'admin@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ew79MUU+o3ptZulTjHtPgA$KNUD2NeNES6mPy/bCi/inic542A7Aw9sf1ZKf3cABwo');
INSERT INTO public.admin_sessions VALUES
	('9b2163132c9e5be69bbddeebe32838fdc493e8d6e3a4815f3da12bb7f27d4167', '3cdb8a94-1f9a-472b-b109-91b3a9f81b99', '2027-01-11 18:58:26.567+00');
INSERT INTO public.sessions VALUES
	('d1ac223b343eab26ae553438481e0f6394cbc3dd41ca7f56d3bc7fd742cee0ab', '8b1a5977-94c9-4620-a92c-812ed84b08ac', '2027-02-10 06:58:27.118+00'),
	('d66d91600dddfb4ade634e0e3a3125ce23e09c90efdf376ef443a5310be73109', 'c26bfd07-abfd-4522-b55d-4226d32cde63', '2027-02-10 06:58:27.848+00'),
	('f8320d512f489bdb6b7c6344e9d6c87f53286d966cf4861b8207f176e26f060b', '9634e785-dedf-4bd6-9bb0-f00311271e16', '2027-02-10 06:58:28.862+00');
INSERT INTO public.available_partners VALUES
	('9634e785-dedf-4bd6-9bb0-f00311271e16', 'f8320d512f489bdb6b7c6344e9d6c87f53286d966cf4861b8207f176e26f060b', 31.54, 74.34, '2027-01-11 06:59:30.191+00');
INSERT INTO public.categories VALUES
	('660af642-fa80-4124-a009-e149a63e0ceb', 'Tops', 0, '{"kind": "top", "length": "hip", "sleeve": "short"}'),
	('47200de3-11c3-41c0-be57-a5ed42444f93', 'Shirts', 1, '{"kind": "top", "length": "hip", "sleeve": "long"}'),
	('6e7b0971-422c-483e-8a41-1c630af6045e', 'Knitwear', 2, '{"kind": "top", "length": "hip", "sleeve": "long"}'),
	('b1091f5a-f6d7-4e46-a0ee-d9506bf072a9', 'Dresses', 3, '{"kind": "dress", "length": "knee", "sleeve": "short"}'),
	('91b328b7-71b2-4dcf-8356-0064f7b5b216', 'Trousers', 4, '{"kind": "trousers", "length": "ankle", "sleeve": "none"}'),
	('8e192716-9dab-47e7-ae0d-f7a13d31a331', 'Shorts', 5, '{"kind": "trousers", "length": "thigh", "sleeve": "none"}'),
	('75da52e5-bd1c-4ef9-9dd4-69309aeb40f3', 'Skirts', 6, '{"kind": "skirt", "length": "knee", "sleeve": "none"}');
INSERT INTO public.media VALUES
	('604add47-a636-467b-b43c-f1190482e74a.jpg', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'avatar', NULL),
	('dba9e5e2-8cfc-481e-94ee-9d61728b8c77.png', 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'garment', NULL),
	('c55dac43-3aa4-43b7-a3c4-ae5265579954.bin', 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'garment_reading', NULL),
	('08b6f2e1-271f-4f8a-97ae-9ca22ce00524.png', 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'garment_cutout', NULL),
	('b741c28f-c28d-4109-9020-ae516dafab32.jpg', 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'garment_preview', NULL),
	('09622061-283f-4382-8a16-56d2c899c605.jpg', 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'product', NULL),
	('16b35edb-3f8b-4aa4-acfd-bf9d6b5ab6ee.jpg', 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'product', NULL),
	('75fcec4e-5551-4a6c-a604-e54a2ae8c5b0.jpg', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'tryon_photo', '2027-02-10 06:59:24.874+00'),
	('1ca52abc-64df-4c2e-b389-455d4d919ebf.jpg', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'tryon_result', '2027-02-10 06:59:24.874+00');
INSERT INTO public.garments VALUES
	('dbc3ba14-ef37-4501-9125-36da38e2cfa8', 'dba9e5e2-8cfc-481e-94ee-9d61728b8c77.png', 'top', 'short', 'hip', 'ready', NULL, '08b6f2e1-271f-4f8a-97ae-9ca22ce00524.png', '{"width": 657, "height": 611, "neckLeft": {"x": 247.64, "y": 13}, "neckRight": {"x": 408.36, "y": 13}, "shoulderLeft": {"x": 124, "y": 62}, "shoulderRight": {"x": 532, "y": 62}}', 3, 'c55dac43-3aa4-43b7-a3c4-ae5265579954.bin', 'b741c28f-c28d-4109-9020-ae516dafab32.jpg', NULL);
INSERT INTO public.products OVERRIDING SYSTEM VALUE VALUES
	('2d87c36e-cbbe-46e4-aa32-edefad8b06f6', 1, 'c26bfd07-abfd-4522-b55d-4226d32cde63', '660af642-fa80-4124-a009-e149a63e0ceb', 'Drawn tee', '', 1500, 'PKR', 'Red', '{}', 'dbc3ba14-ef37-4501-9125-36da38e2cfa8', 'active', '''a'' ''aw'' ''awn'' ''d'' ''dr'' ''dra'' ''draw'' ''drawn'' ''e'' ''ed'' ''ee'' ''n'' ''r'' ''ra'' ''raw'' ''rawn'' ''re'' ''red'' ''t'' ''te'' ''tee'' ''w'' ''wn''', '2027-01-11 06:58:32.775+00', '2027-01-11 06:58:32.762+00'),
	('53f46b2b-acf9-4640-a4ab-d87baf30430d', 2, 'c26bfd07-abfd-4522-b55d-4226d32cde63', '660af642-fa80-4124-a009-e149a63e0ceb', 'Plain shirt', 'Cotton.', 1500, 'PKR', 'Blue', '{09622061-283f-4382-8a16-56d2c899c605.jpg}', NULL, 'active', '''a'' ''ai'' ''ain'' ''b'' ''bl'' ''blu'' ''blue'' ''e'' ''h'' ''hi'' ''hir'' ''hirt'' ''i'' ''in'' ''ir'' ''irt'' ''l'' ''la'' ''lai'' ''lain'' ''lu'' ''lue'' ''n'' ''p'' ''pl'' ''pla'' ''plai'' ''plain'' ''r'' ''rt'' ''s'' ''sh'' ''shi'' ''shir'' ''shirt'' ''t'' ''u'' ''ue''', '2027-01-11 06:59:24.501+00', '2027-01-11 06:59:24.498+00'),
	('19cacd84-e3e0-4c41-9fa1-b8bd5fb2fb2c', 3, 'c26bfd07-abfd-4522-b55d-4226d32cde63', '660af642-fa80-4124-a009-e149a63e0ceb', 'Draft shirt', '', 900, 'PKR', '', '{16b35edb-3f8b-4aa4-acfd-bf9d6b5ab6ee.jpg}', NULL, 'draft', '''a'' ''af'' ''aft'' ''d'' ''dr'' ''dra'' ''draf'' ''draft'' ''f'' ''ft'' ''h'' ''hi'' ''hir'' ''hirt'' ''i'' ''ir'' ''irt'' ''r'' ''ra'' ''raf'' ''raft'' ''rt'' ''s'' ''sh'' ''shi'' ''shir'' ''shirt'' ''t''', NULL, '2027-01-11 06:59:24.673+00');
INSERT INTO public.variants VALUES
	('a7b3862c-9e2d-4d23-bf08-c91236d13e0e', '2d87c36e-cbbe-46e4-aa32-edefad8b06f6', 'M', 5, 0, false),
	('9c5458b1-b03e-4675-b7f4-2a0fb96159f9', '53f46b2b-acf9-4640-a4ab-d87baf30430d', 'L', 1, 1, false),
	('bba5112f-ca92-41a3-acdb-f6ac09071cb8', '19cacd84-e3e0-4c41-9fa1-b8bd5fb2fb2c', 'S', 2, 0, false),
	('6c75416d-ecf7-4b02-a0a3-cb10c4b71656', '53f46b2b-acf9-4640-a4ab-d87baf30430d', 'M', 14, 0, false);
INSERT INTO public.cart_lines OVERRIDING SYSTEM VALUE VALUES
	('0484d0b9-25ec-4eba-9a2a-af8610bbb12f', 4, '8b1a5977-94c9-4620-a92c-812ed84b08ac', '6c75416d-ecf7-4b02-a0a3-cb10c4b71656', 2, 1500);
INSERT INTO public.deletion_requests VALUES
	('1bcffc91-3bda-46b6-8633-27f0cb05db7f', '69b71d76-ced4-40a3-bd8d-3051c4fc69e9', '2027-01-11 06:58:29.688+00', 'open');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES
	('ed7dfc79-810c-4ab8-a8ac-d2cade9007f2', 1, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'c26bfd07-abfd-4522-b55d-4226d32cde63', '{"lat": 31.52, "lng": 74.35, "city": "Lahore", "name": "Test customer", "label": "Home", "line1": "2 Canal Road", "phone": "0300 1234567", "postcode": null}', 3000, 200, 3200, 'PKR', 'rejected', 'Out of thread', 'track_4dea279e-4f79-4cd4-b529-666e34e964a2', '8363', '2027-01-11 06:59:28.706+00', '2027-01-11 06:59:28.555+00', '2027-01-11 06:59:28.919+00'),
	('bb87b898-c76d-493b-a74f-ad69f0f9331c', 2, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'c26bfd07-abfd-4522-b55d-4226d32cde63', '{"lat": 31.52, "lng": 74.35, "city": "Lahore", "name": "Test customer", "label": "Home", "line1": "2 Canal Road", "phone": "0300 1234567", "postcode": null}', 3000, 200, 3200, 'PKR', 'paid', NULL, 'track_b5c9b81c-0ccc-4b0a-beb6-eaf3644a8da2', '7750', '2027-01-11 06:59:29.458+00', '2027-01-11 06:59:29.381+00', '2027-01-11 06:59:29.458+00'),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', 3, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'c26bfd07-abfd-4522-b55d-4226d32cde63', '{"lat": 31.52, "lng": 74.35, "city": "Lahore", "name": "Test customer", "label": "Home", "line1": "2 Canal Road", "phone": "0300 1234567", "postcode": null}', 3000, 200, 3200, 'PKR', 'picked_up', NULL, 'track_25fd9da9-9d5f-4b19-a9d6-133d0020f473', '2510', '2027-01-11 06:59:29.741+00', '2027-01-11 06:59:29.681+00', '2027-01-11 06:59:30.138+00'),
	('d1df6874-d451-41b4-9168-0f353ee2fa42', 4, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'c26bfd07-abfd-4522-b55d-4226d32cde63', '{"lat": 31.52, "lng": 74.35, "city": "Lahore", "name": "Test customer", "label": "Home", "line1": "2 Canal Road", "phone": "0300 1234567", "postcode": null}', 3000, 200, 3200, 'PKR', 'pending_payment', NULL, 'track_10b57f0f-a6f1-4704-acdf-2dd64d32e97c', '9269', NULL, '2027-01-11 06:59:30.246+00', '2027-01-11 06:59:30.246+00');
INSERT INTO public.deliveries VALUES
	('d233ef45-22ac-4654-9c0b-1d3e00b3aeac', 'dec71728-5ad8-44ad-bd8b-ec392d698ab6', '9634e785-dedf-4bd6-9bb0-f00311271e16', 'picked_up', 200, '{"lat": 31.55, "lng": 74.34, "city": "Lahore", "line1": "1 Mall Road"}', 3.467869681288797, '{"lat": 31.54, "lng": 74.34}', '2027-01-11 06:59:30.191+00', '2027-01-11 06:59:59.897+00', NULL, 0, NULL, '2027-01-11 06:59:29.897+00', '2027-01-11 06:59:30.133+00');
INSERT INTO public.delivery_events OVERRIDING SYSTEM VALUE VALUES
	('d233ef45-22ac-4654-9c0b-1d3e00b3aeac', 1, 'offered', NULL, NULL, '2027-01-11 06:59:29.897+00'),
	('d233ef45-22ac-4654-9c0b-1d3e00b3aeac', 2, 'assigned', '9634e785-dedf-4bd6-9bb0-f00311271e16', NULL, '2027-01-11 06:59:30.037+00'),
	('d233ef45-22ac-4654-9c0b-1d3e00b3aeac', 3, 'picked_up', '9634e785-dedf-4bd6-9bb0-f00311271e16', NULL, '2027-01-11 06:59:30.133+00');
INSERT INTO public.delivery_offers VALUES
	('d233ef45-22ac-4654-9c0b-1d3e00b3aeac', '9634e785-dedf-4bd6-9bb0-f00311271e16', NULL);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('3dcfd7b3-719f-407f-8c24-4af8732e351a', 1, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'new_arrival', 'New from Test retailer', 'Drawn tee, PKR 15.00', '{"productId": "2d87c36e-cbbe-46e4-aa32-edefad8b06f6"}', 'c26bfd07-abfd-4522-b55d-4226d32cde63', '2027-01-11', NULL, '2027-01-11 06:58:33.298+00'),
	('31b9be97-be5a-466e-be68-f271b2003871', 3, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order paid', 'Order #ED7DFC79 is paid and has gone to the shop.', '{"status": "paid", "orderId": "ed7dfc79-810c-4ab8-a8ac-d2cade9007f2"}', NULL, NULL, NULL, '2027-01-11 06:59:28.775+00'),
	('c53a7652-637a-4197-8aa1-0838915e5452', 4, 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'order_status', 'New order', 'Order #ED7DFC79 is paid. Accept or reject it.', '{"status": "paid", "orderId": "ed7dfc79-810c-4ab8-a8ac-d2cade9007f2"}', NULL, NULL, NULL, '2027-01-11 06:59:28.791+00'),
	('5d88f164-8afb-4347-ba7e-b32437ada0e2', 5, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order rejected', 'Order #ED7DFC79 was rejected by the shop. You will be refunded in full.', '{"status": "rejected", "orderId": "ed7dfc79-810c-4ab8-a8ac-d2cade9007f2"}', NULL, NULL, NULL, '2027-01-11 06:59:28.936+00'),
	('f34b247e-8df9-466f-aa78-4e9493e5ffba', 6, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order refunded', 'Order #ED7DFC79 has been refunded: PKR 32.00.', '{"status": "rejected", "orderId": "ed7dfc79-810c-4ab8-a8ac-d2cade9007f2"}', NULL, NULL, NULL, '2027-01-11 06:59:29.225+00'),
	('fcab6364-a9e8-4f13-af55-8861ff589417', 7, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order paid', 'Order #BB87B898 is paid and has gone to the shop.', '{"status": "paid", "orderId": "bb87b898-c76d-493b-a74f-ad69f0f9331c"}', NULL, NULL, NULL, '2027-01-11 06:59:29.462+00'),
	('47594f97-9614-4c93-858e-9e80f24b9dca', 8, 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'order_status', 'New order', 'Order #BB87B898 is paid. Accept or reject it.', '{"status": "paid", "orderId": "bb87b898-c76d-493b-a74f-ad69f0f9331c"}', NULL, NULL, NULL, '2027-01-11 06:59:29.463+00'),
	('d03d5b36-a8e2-468d-a7aa-e7ac637f767a', 9, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order paid', 'Order #DEC71728 is paid and has gone to the shop.', '{"status": "paid", "orderId": "dec71728-5ad8-44ad-bd8b-ec392d698ab6"}', NULL, NULL, NULL, '2027-01-11 06:59:29.749+00'),
	('f04b29c3-a129-4103-b07b-64c425c48518', 10, 'c26bfd07-abfd-4522-b55d-4226d32cde63', 'order_status', 'New order', 'Order #DEC71728 is paid. Accept or reject it.', '{"status": "paid", "orderId": "dec71728-5ad8-44ad-bd8b-ec392d698ab6"}', NULL, NULL, NULL, '2027-01-11 06:59:29.751+00'),
	('9f77620b-c351-400d-8a2e-96ac8ec2557f', 11, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order accepted', 'Order #DEC71728 is being prepared by the shop.', '{"status": "accepted", "orderId": "dec71728-5ad8-44ad-bd8b-ec392d698ab6"}', NULL, NULL, NULL, '2027-01-11 06:59:29.846+00'),
	('205703df-8daa-45ae-8eba-5f583e32770e', 12, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order ready', 'Order #DEC71728 is packed and waiting for a delivery partner.', '{"status": "ready", "orderId": "dec71728-5ad8-44ad-bd8b-ec392d698ab6"}', NULL, NULL, NULL, '2027-01-11 06:59:29.892+00'),
	('0a353d35-85af-47b5-8534-ba96b928dc76', 13, '9634e785-dedf-4bd6-9bb0-f00311271e16', 'order_status', 'New delivery offer', 'Order #DEC71728 is ready for pickup near you.', '{"deliveryId": "d233ef45-22ac-4654-9c0b-1d3e00b3aeac"}', NULL, NULL, NULL, '2027-01-11 06:59:29.897+00'),
	('9acf2957-8be6-4802-9d67-6ba5dfea74c5', 14, '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'order_status', 'Order picked up', 'Order #DEC71728 is on its way. Have your delivery code ready.', '{"status": "picked_up", "orderId": "dec71728-5ad8-44ad-bd8b-ec392d698ab6"}', NULL, NULL, NULL, '2027-01-11 06:59:30.143+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES
	('ed7dfc79-810c-4ab8-a8ac-d2cade9007f2', 1, 'pending_payment', '2027-01-11 06:59:28.555+00'),
	('ed7dfc79-810c-4ab8-a8ac-d2cade9007f2', 2, 'paid', '2027-01-11 06:59:28.706+00'),
	('ed7dfc79-810c-4ab8-a8ac-d2cade9007f2', 3, 'rejected', '2027-01-11 06:59:28.919+00'),
	('bb87b898-c76d-493b-a74f-ad69f0f9331c', 4, 'pending_payment', '2027-01-11 06:59:29.381+00'),
	('bb87b898-c76d-493b-a74f-ad69f0f9331c', 5, 'paid', '2027-01-11 06:59:29.458+00'),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', 6, 'pending_payment', '2027-01-11 06:59:29.681+00'),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', 7, 'paid', '2027-01-11 06:59:29.741+00'),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', 8, 'accepted', '2027-01-11 06:59:29.836+00'),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', 9, 'ready', '2027-01-11 06:59:29.881+00'),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', 10, 'picked_up', '2027-01-11 06:59:30.138+00'),
	('d1df6874-d451-41b4-9168-0f353ee2fa42', 11, 'pending_payment', '2027-01-11 06:59:30.246+00');
INSERT INTO public.order_lines VALUES
	('ed7dfc79-810c-4ab8-a8ac-d2cade9007f2', '6c75416d-ecf7-4b02-a0a3-cb10c4b71656', 0, 'Plain shirt', 'M', '09622061-283f-4382-8a16-56d2c899c605.jpg', 1500, 2),
	('bb87b898-c76d-493b-a74f-ad69f0f9331c', '6c75416d-ecf7-4b02-a0a3-cb10c4b71656', 0, 'Plain shirt', 'M', '09622061-283f-4382-8a16-56d2c899c605.jpg', 1500, 2),
	('dec71728-5ad8-44ad-bd8b-ec392d698ab6', '6c75416d-ecf7-4b02-a0a3-cb10c4b71656', 0, 'Plain shirt', 'M', '09622061-283f-4382-8a16-56d2c899c605.jpg', 1500, 2),
	('d1df6874-d451-41b4-9168-0f353ee2fa42', '6c75416d-ecf7-4b02-a0a3-cb10c4b71656', 0, 'Plain shirt', 'M', '09622061-283f-4382-8a16-56d2c899c605.jpg', 1500, 2);
INSERT INTO public.payments VALUES
	('track_4dea279e-4f79-4cd4-b529-666e34e964a2', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'h_BZjViJNCQdKc7vqvW8tja4UURyJhecMfkAejbhp2E', 3200, 'PKR', 'paid', '9a9e56c9dd41a559fabca3b866cf05db848c4b4809a072882d85b5e4ccb5e8db', '{}', '{}', '2027-01-11 07:14:28.555+00', '2027-01-11 06:59:28.678+00', NULL),
	('track_b5c9b81c-0ccc-4b0a-beb6-eaf3644a8da2', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'ES6yapumsJMD4_MeKydwtlBDXFXAaELZxnJ__QZTwXE', 3200, 'PKR', 'paid', '9a9e56c9dd41a559fabca3b866cf05db848c4b4809a072882d85b5e4ccb5e8db', '{}', '{}', '2027-01-11 07:14:29.381+00', '2027-01-11 06:59:29.455+00', NULL),
	('track_25fd9da9-9d5f-4b19-a9d6-133d0020f473', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'H9Tf464sVMt2O28VvwEAMt1RVa8jcHyKmxw1s8Z-NY8', 3200, 'PKR', 'paid', '9a9e56c9dd41a559fabca3b866cf05db848c4b4809a072882d85b5e4ccb5e8db', '{}', '{}', '2027-01-11 07:14:29.681+00', '2027-01-11 06:59:29.736+00', NULL),
	('track_10b57f0f-a6f1-4704-acdf-2dd64d32e97c', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'AknnKZmDFK7pzAtgYjF5Nx7zDFwjKHEmTQiZ9UX3jfE', 3200, 'PKR', 'open', '9a9e56c9dd41a559fabca3b866cf05db848c4b4809a072882d85b5e4ccb5e8db', '{}', '{}', '2027-01-11 07:14:30.246+00', NULL, NULL);
INSERT INTO public.product_saves VALUES
	('6fb5330d07ca9a80f6913de13bc95d6d685c7279a9c5ede52d84ef5aba8e8d18', '19cacd84-e3e0-4c41-9fa1-b8bd5fb2fb2c', '2027-01-11 06:59:24.7+00');
INSERT INTO public.push_tokens VALUES
	('d1ac223b343eab26ae553438481e0f6394cbc3dd41ca7f56d3bc7fd742cee0ab', '8b1a5977-94c9-4620-a92c-812ed84b08ac', 'local:phone', 'ios');
INSERT INTO public.rate_counters VALUES
	('26eff91e121893bffdeac728a479a0ee2fd03e6189fca2ecfd059cd41322ea09', 1, '2027-01-11 07:13:26.75+00'),
	('bfde3ffac63e74e0fac7360c7e589a3090cda2883a350b0ae06f319c55994618', 1, '2027-01-11 07:13:27.473+00'),
	('f708914821b09ab68c42ae111cba28390984fb429550790468149c02c278b2b9', 1, '2027-01-11 07:13:28.283+00'),
	('d3f089f26e898585b8850bfd470bd2ac3d71ea0465b270fb29baf66924865f68', 1, '2027-01-11 07:13:28.964+00'),
	('953c837dfaad75eb4a9bfe6dc261ebd2944605e023126fb3bd760a2e41072f8b', 1, '2027-01-11 06:59:33.15+00'),
	('003629a024ad49667a9fb02ded9abbd7ee18aac297a8dcc0599cd82b12e583ea', 3, '2027-01-11 06:59:32.449+00'),
	('2c3d17e2d394175f0caca3b1bbed9d3ef28a3b3c00f66882b7f6be1d62b35506', 1, '2027-01-11 07:59:30.278+00');
INSERT INTO public.refunds VALUES
	('ed7dfc79-810c-4ab8-a8ac-d2cade9007f2', 'refunded', '2027-01-11 07:01:29.091+00', 1, NULL, '2027-01-11 06:59:28.965+00');
INSERT INTO public.reset_links VALUES
	('790fd945e2dff4147344c4a76b3230eccaf9828892a1c4bc6e102d7b8f161f9d', '8b1a5977-94c9-4620-a92c-812ed84b08ac', '2027-01-11 07:59:30.333+00');
INSERT INTO public.tryon_jobs OVERRIDING SYSTEM VALUE VALUES
	('140582df-9fdc-4291-94c8-88e5fe880b83', 1, '8b1a5977-94c9-4620-a92c-812ed84b08ac', '2d87c36e-cbbe-46e4-aa32-edefad8b06f6', 'Drawn tee', 'dbc3ba14-ef37-4501-9125-36da38e2cfa8', NULL, '75fcec4e-5551-4a6c-a604-e54a2ae8c5b0.jpg', false, '1ca52abc-64df-4c2e-b389-455d4d919ebf.jpg', 'done', NULL, '2027-01-11 06:59:24.874+00', '2027-02-10 06:59:24.874+00');
INSERT INTO public.tryon_workers VALUES
	('d5f3f320-4a86-403c-8cde-7dad3bcb6914', '2027-01-11 06:59:31.01+00', 2500, 1000);
INSERT INTO public.wishlist_items VALUES
	('8b1a5977-94c9-4620-a92c-812ed84b08ac', '2d87c36e-cbbe-46e4-aa32-edefad8b06f6', '2027-01-11 06:59:28.253+00');
SELECT pg_catalog.setval('public.addresses_seq_seq', 1, true);
SELECT pg_catalog.setval('public.cart_lines_seq_seq', 4, true);
SELECT pg_catalog.setval('public.delivery_events_seq_seq', 3, true);
SELECT pg_catalog.setval('public.notifications_seq_seq', 14, true);
SELECT pg_catalog.setval('public.order_events_seq_seq', 11, true);
SELECT pg_catalog.setval('public.orders_seq_seq', 4, true);
SELECT pg_catalog.setval('public.products_seq_seq', 3, true);
SELECT pg_catalog.setval('public.tryon_jobs_seq_seq', 1, true);
