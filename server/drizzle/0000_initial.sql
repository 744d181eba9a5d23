CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previous_refresh_token_hash_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"sign_in_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "calendar_events" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"solar_date" date NOT NULL,
	"time" text,
	"repeat_lunar_yearly" boolean NOT NULL,
	"reminder_minutes" integer,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "calendar_events_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "catalog_products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"unit" text NOT NULL,
	"pack_name" text NOT NULL,
	"pack_size" integer NOT NULL,
	"price_vnd" bigint NOT NULL,
	"min_qty" integer NOT NULL,
	"barcode" text,
	"image_url" text,
	"active" boolean NOT NULL,
	"popularity" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name_key" text NOT NULL,
	"word_prefixes" "tsvector" NOT NULL,
	CONSTRAINT "catalog_products_supplier_id_sku_unique" UNIQUE("supplier_id","sku")
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"verified" boolean NOT NULL,
	"categories" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "suppliers_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"shop_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"record_id" text NOT NULL,
	"is_sale" boolean NOT NULL,
	"cursor" bigint NOT NULL,
	CONSTRAINT "changes_shop_id_collection_record_id_pk" PRIMARY KEY("shop_id","collection","record_id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	CONSTRAINT "customers_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "debt_entries" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_vnd" bigint NOT NULL,
	"pay_method" text,
	"sale_id" uuid,
	"note" text,
	"voided" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "debt_entries_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "display_applications" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "display_applications_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"placement" text NOT NULL,
	"status" text NOT NULL,
	"benefit_note" text,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "display_applications_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "display_applications_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "display_photos" (
	"shop_id" uuid NOT NULL,
	"application_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "display_photos_shop_id_application_id_pk" PRIMARY KEY("shop_id","application_id")
);
--> statement-breakpoint
CREATE TABLE "fortune_draws" (
	"shop_id" uuid NOT NULL,
	"lunar_key" text NOT NULL,
	"slip_id" smallint NOT NULL,
	"drawn_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fortune_draws_shop_id_lunar_key_pk" PRIMARY KEY("shop_id","lunar_key")
);
--> statement-breakpoint
CREATE TABLE "invoice_archive" (
	"seller_tax_code" text NOT NULL,
	"form" text NOT NULL,
	"series" text NOT NULL,
	"number" integer NOT NULL,
	"authority_code" text NOT NULL,
	"xml" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoice_archive_seller_tax_code_form_series_number_pk" PRIMARY KEY("seller_tax_code","form","series","number")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invoices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sale_id" uuid NOT NULL,
	"original_id" uuid,
	"status" text NOT NULL,
	"seller_tax_code" text NOT NULL,
	"form" text NOT NULL,
	"series" text NOT NULL,
	"number" integer NOT NULL,
	"date" date NOT NULL,
	"content" jsonb NOT NULL,
	"signature_request_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"message" text,
	"authority_code" text,
	"error_message" text,
	"issued_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "imported_items" (
	"shop_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "imported_items_shop_id_item_id_pk" PRIMARY KEY("shop_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"sell_price_vnd" bigint NOT NULL,
	"vat_rate" smallint NOT NULL,
	"category" text,
	"picture" text,
	"barcodes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"selling_units" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"needs_price" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "items_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "agents_name_unique" UNIQUE("name"),
	CONSTRAINT "agents_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"agent_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"method" text NOT NULL,
	"path" text NOT NULL,
	"input" text,
	"status" smallint,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_links" (
	"shop_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"factor" numeric NOT NULL,
	CONSTRAINT "product_links_shop_id_product_id_pk" PRIMARY KEY("shop_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "purchase_orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"idempotency_key" text,
	"supplier_id" uuid NOT NULL,
	"supplier_name" text NOT NULL,
	"lines" jsonb NOT NULL,
	"subtotal_vnd" bigint NOT NULL,
	"discount_vnd" bigint NOT NULL,
	"total_vnd" bigint NOT NULL,
	"voucher_id" uuid,
	"pay_method" text NOT NULL,
	"status" text NOT NULL,
	"status_history" jsonb NOT NULL,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchase_orders_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "prayer_bookmarks" (
	"shop_id" uuid NOT NULL,
	"id" text NOT NULL,
	"is_bookmarked" boolean NOT NULL,
	CONSTRAINT "prayer_bookmarks_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"unit" text NOT NULL,
	"factor" numeric NOT NULL,
	"qty" numeric NOT NULL,
	"amount_vnd" bigint NOT NULL,
	"previous_cost_vnd" bigint,
	"cost_vnd" bigint NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "sale_returns" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"receipt_number" text,
	"customer_id" uuid,
	"lines" jsonb NOT NULL,
	"restocks" boolean NOT NULL,
	"total_vnd" bigint NOT NULL,
	"credit_vnd" bigint NOT NULL,
	"pay_method" text NOT NULL,
	"adjustment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sale_returns_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"shop_id" uuid NOT NULL,
	"date" date NOT NULL,
	"sale_count" integer NOT NULL,
	"sales_vnd" bigint NOT NULL,
	"vat_vnd" bigint NOT NULL,
	"cash_vnd" bigint NOT NULL,
	"transfer_vnd" bigint NOT NULL,
	"credit_vnd" bigint NOT NULL,
	"purchases_vnd" bigint NOT NULL,
	"repayment_cash_vnd" bigint NOT NULL,
	"repayment_transfer_vnd" bigint NOT NULL,
	"refund_cash_vnd" bigint NOT NULL,
	"refund_transfer_vnd" bigint NOT NULL,
	"refund_credit_vnd" bigint NOT NULL,
	"costed_sales_vnd" bigint NOT NULL,
	"cost_of_goods_vnd" bigint NOT NULL,
	CONSTRAINT "daily_totals_shop_id_date_pk" PRIMARY KEY("shop_id","date")
);
--> statement-breakpoint
CREATE TABLE "stamp_events" (
	"shop_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"stamps" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stamp_events_shop_id_order_id_pk" PRIMARY KEY("shop_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"receipt_number" text,
	"lines" jsonb NOT NULL,
	"discount_vnd" bigint NOT NULL,
	"total_vnd" bigint NOT NULL,
	"vat_vnd" bigint NOT NULL,
	"credit_vnd" bigint NOT NULL,
	"customer_id" uuid,
	"pay_method" text NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"void_reason" text,
	"invoice_id" uuid,
	"invoice_status" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sales_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"tax_code" text,
	"province" text NOT NULL,
	"address" text NOT NULL,
	"bank_account" jsonb,
	"tax_regime" text DEFAULT 'household' NOT NULL,
	"activity_group" text DEFAULT 'goods' NOT NULL,
	"auto_issues_invoices" boolean DEFAULT false NOT NULL,
	"lifetime_stamps" integer DEFAULT 0 NOT NULL,
	"change_cursor" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shops_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "signature_packages" (
	"id" text PRIMARY KEY NOT NULL,
	"month_count" smallint NOT NULL,
	"price_vnd" bigint NOT NULL,
	"list_price_vnd" bigint NOT NULL,
	"is_offered" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signature_requests" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"legal_name" text NOT NULL,
	"tax_code" text NOT NULL,
	"encrypted_id_number" text NOT NULL,
	"masked_id_number" text NOT NULL,
	"package_id" text NOT NULL,
	"month_count" smallint NOT NULL,
	"price_vnd" bigint NOT NULL,
	"status" text NOT NULL,
	"status_history" jsonb NOT NULL,
	"rejection_reason" text,
	"valid_until" date,
	"certificate_pem" text,
	"encrypted_private_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "signature_requests_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"shop_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"stock_thousandths" bigint NOT NULL,
	"sale_count" integer NOT NULL,
	"cost_vnd" bigint,
	CONSTRAINT "stock_levels_shop_id_item_id_pk" PRIMARY KEY("shop_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"shop_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"stock_thousandths" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_movements_shop_id_item_id_source_id_kind_pk" PRIMARY KEY("shop_id","item_id","source_id","kind")
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ticket_messages_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tickets_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"subject" text NOT NULL,
	"order_id" uuid,
	"status" text NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tickets_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "tickets_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "outside_revenues" (
	"shop_id" uuid NOT NULL,
	"quarter" text NOT NULL,
	"revenue_vnd" bigint NOT NULL,
	CONSTRAINT "outside_revenues_shop_id_quarter_pk" PRIMARY KEY("shop_id","quarter")
);
--> statement-breakpoint
CREATE TABLE "tax_service_requests" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"period" text NOT NULL,
	"ticket_id" uuid NOT NULL,
	CONSTRAINT "tax_service_requests_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "voice_aliases" (
	"shop_id" uuid NOT NULL,
	"phrase" text NOT NULL,
	"item_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "voice_aliases_shop_id_phrase_pk" PRIMARY KEY("shop_id","phrase")
);
--> statement-breakpoint
CREATE TABLE "shop_vouchers" (
	"shop_id" uuid NOT NULL,
	"voucher_id" uuid NOT NULL,
	"status" text NOT NULL,
	"claimed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shop_vouchers_shop_id_voucher_id_pk" PRIMARY KEY("shop_id","voucher_id")
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"discount_type" text NOT NULL,
	"value" bigint NOT NULL,
	"min_order_vnd" bigint NOT NULL,
	"max_discount_vnd" bigint,
	"min_tier" text NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"uses_left" integer NOT NULL,
	"is_listed" boolean NOT NULL,
	CONSTRAINT "vouchers_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_events" ADD CONSTRAINT "calendar_events_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_products" ADD CONSTRAINT "catalog_products_supplier_id_suppliers_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."suppliers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_entries" ADD CONSTRAINT "debt_entries_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "display_applications" ADD CONSTRAINT "display_applications_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "display_photos" ADD CONSTRAINT "display_photos_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "display_photos" ADD CONSTRAINT "display_photos_application_fk" FOREIGN KEY ("shop_id","application_id") REFERENCES "public"."display_applications"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fortune_draws" ADD CONSTRAINT "fortune_draws_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_items" ADD CONSTRAINT "imported_items_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_links" ADD CONSTRAINT "product_links_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prayer_bookmarks" ADD CONSTRAINT "prayer_bookmarks_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_returns" ADD CONSTRAINT "sale_returns_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_totals" ADD CONSTRAINT "daily_totals_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_events" ADD CONSTRAINT "stamp_events_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_shop_id_ticket_id_tickets_shop_id_id_fk" FOREIGN KEY ("shop_id","ticket_id") REFERENCES "public"."tickets"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_revenues" ADD CONSTRAINT "outside_revenues_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_service_requests" ADD CONSTRAINT "tax_service_requests_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_aliases" ADD CONSTRAINT "voice_aliases_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_vouchers" ADD CONSTRAINT "shop_vouchers_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_vouchers" ADD CONSTRAINT "shop_vouchers_voucher_id_vouchers_id_fk" FOREIGN KEY ("voucher_id") REFERENCES "public"."vouchers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_deletion_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "catalog_products_barcode_index" ON "catalog_products" USING btree ("barcode");--> statement-breakpoint
CREATE INDEX "catalog_products_popularity_index" ON "catalog_products" USING btree ("popularity","id","name_key") WHERE active;--> statement-breakpoint
CREATE INDEX "catalog_products_category_index" ON "catalog_products" USING btree ("category","popularity","id") WHERE active;--> statement-breakpoint
CREATE INDEX "catalog_products_name_index" ON "catalog_products" USING btree ("name_key" text_pattern_ops,"popularity","id") WHERE active;--> statement-breakpoint
CREATE INDEX "catalog_products_words_index" ON "catalog_products" USING gin ("word_prefixes") WITH (fastupdate=off) WHERE active;--> statement-breakpoint
CREATE INDEX "changes_cursor_index" ON "changes" USING btree ("shop_id","is_sale","cursor");--> statement-breakpoint
CREATE INDEX "display_applications_status_index" ON "display_applications" USING btree ("status","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number_index" ON "invoices" USING btree ("seller_tax_code","form","series","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_live_sale_index" ON "invoices" USING btree ("shop_id","sale_id") WHERE "invoices"."original_id" is null and "invoices"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "invoices_original_index" ON "invoices" USING btree ("shop_id","original_id") WHERE "invoices"."original_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices_sequence_index" ON "invoices" USING btree ("shop_id","sequence");--> statement-breakpoint
CREATE INDEX "invoices_status_index" ON "invoices" USING btree ("shop_id","status","sequence");--> statement-breakpoint
CREATE INDEX "purchase_orders_idempotency_index" ON "purchase_orders" USING btree ("shop_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "purchase_orders_id_index" ON "purchase_orders" USING btree ("id");--> statement-breakpoint
CREATE INDEX "purchase_orders_number_index" ON "purchase_orders" USING btree ("number");--> statement-breakpoint
CREATE INDEX "purchase_orders_status_index" ON "purchase_orders" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "sale_returns_sale_index" ON "sale_returns" USING btree ("shop_id","sale_id");--> statement-breakpoint
CREATE INDEX "sales_created_at_index" ON "sales" USING btree ("shop_id","created_at");--> statement-breakpoint
CREATE INDEX "signature_requests_id_index" ON "signature_requests" USING btree ("id");--> statement-breakpoint
CREATE INDEX "signature_requests_status_index" ON "signature_requests" USING btree ("status","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_messages_sequence_index" ON "ticket_messages" USING btree ("shop_id","ticket_id","sequence");--> statement-breakpoint
CREATE INDEX "tickets_status_index" ON "tickets" USING btree ("status","number");