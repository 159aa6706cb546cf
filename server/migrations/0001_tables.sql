CREATE TYPE "public"."cost_change_kind" AS ENUM('purchase', 'supplier_return', 'sale_return', 'cost_correction', 'manual');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_kind" AS ENUM('sale', 'refund', 'purchase', 'expense', 'income', 'cash_diff');--> statement-breakpoint
CREATE TYPE "public"."link_token_kind" AS ENUM('invite', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'manager', 'cashier');--> statement-breakpoint
CREATE TYPE "public"."online_order_status" AS ENUM('new', 'accepted', 'fulfilled', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."purchase_status" AS ENUM('draft', 'received');--> statement-breakpoint
CREATE TYPE "public"."sale_source" AS ENUM('pos', 'online');--> statement-breakpoint
CREATE TYPE "public"."sale_status" AS ENUM('completed', 'returned', 'partially_returned');--> statement-breakpoint
CREATE TYPE "public"."cash_movement_kind" AS ENUM('expense', 'income', 'deposit', 'withdrawal');--> statement-breakpoint
CREATE TYPE "public"."shift_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."stock_move_kind" AS ENUM('sale', 'return', 'purchase', 'transfer_out', 'transfer_in', 'adjust', 'order_reserve');--> statement-breakpoint
CREATE TYPE "public"."transfer_status" AS ENUM('draft', 'sent', 'received', 'cancelled');--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"request_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "branch_counters" (
	"branch_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"last_sale_number" integer DEFAULT 0 NOT NULL,
	"balance" numeric(24, 2) DEFAULT '0.00' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "branches_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"currency" char(3) NOT NULL,
	"tax_rate_pct" numeric(7, 4) NOT NULL,
	"time_zone" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"home_currency" char(3),
	"store_key_hash" text,
	"store_key_created_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "businesses_store_key_unique" UNIQUE("store_key_hash")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "categories_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "categories_parent_check" CHECK (parent_id <> id)
);
--> statement-breakpoint
CREATE TABLE "cost_history" (
	"variant_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"business_id" uuid NOT NULL,
	"kind" "cost_change_kind" NOT NULL,
	"old_qty" integer NOT NULL,
	"qty" integer NOT NULL,
	"unit_cost" numeric(16, 6) NOT NULL,
	"previous_unit_cost" numeric(16, 6),
	"avg_cost_before" numeric(16, 6) NOT NULL,
	"avg_cost_after" numeric(16, 6) NOT NULL,
	"cost_variance" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"purchase_id" uuid,
	"sale_id" uuid,
	"source_lines" json NOT NULL,
	"reason" text,
	"member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "cost_history_variant_id_version_pk" PRIMARY KEY("variant_id","version")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"kind" "ledger_entry_kind" NOT NULL,
	"amount" numeric(24, 2) NOT NULL,
	"ref_id" uuid,
	"note" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" "link_token_kind" NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "members_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"auth_user_id" uuid,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "member_role" NOT NULL,
	"permissions" text[] NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"invite_expires_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "members_auth_user_unique" UNIQUE("auth_user_id"),
	CONSTRAINT "members_email_unique" UNIQUE("business_id","email")
);
--> statement-breakpoint
CREATE TABLE "online_order_lines" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"business_id" uuid NOT NULL,
	"sku" text NOT NULL,
	"normalized_sku" text NOT NULL,
	"variant_id" uuid,
	"is_reserved" boolean DEFAULT false NOT NULL,
	"qty" integer NOT NULL,
	"unit_price" numeric(12, 2) NOT NULL,
	"line_discount" numeric(12, 2) NOT NULL,
	CONSTRAINT "online_order_lines_order_id_position_pk" PRIMARY KEY("order_id","position"),
	CONSTRAINT "online_order_lines_qty_check" CHECK (qty > 0),
	CONSTRAINT "online_order_lines_discount_check" CHECK (line_discount between 0 and qty * unit_price)
);
--> statement-breakpoint
CREATE TABLE "online_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "online_orders_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"customer_name" text NOT NULL,
	"store_total" numeric(12, 2),
	"status" "online_order_status" DEFAULT 'new' NOT NULL,
	"warehouse_id" uuid,
	"reject_reason" text,
	"sale_id" uuid,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "online_orders_external_id_unique" UNIQUE("business_id","external_id"),
	CONSTRAINT "online_orders_sale_check" CHECK ((status = 'fulfilled') = (sale_id is not null))
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "products_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"category_id" uuid,
	"name" text NOT NULL,
	"sort_name" text NOT NULL,
	"base_price" numeric(12, 2) NOT NULL,
	"base_cost" numeric(12, 2) NOT NULL,
	"taxable" boolean NOT NULL,
	"track_stock" boolean DEFAULT true NOT NULL,
	"was_untracked" boolean DEFAULT false NOT NULL,
	"currency" char(3),
	"attributes" json NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_amounts_check" CHECK (base_price >= 0 and base_cost >= 0)
);
--> statement-breakpoint
CREATE TABLE "variants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "variants_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"attrs" json NOT NULL,
	"combination_key" text,
	"position" integer NOT NULL,
	"sku" text NOT NULL,
	"normalized_sku" text NOT NULL,
	"barcode" text,
	"normalized_barcode" text,
	"search_text" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"avg_cost" numeric(16, 6) NOT NULL,
	"last_cost" numeric(16, 6),
	"highest_cost" numeric(16, 6) DEFAULT '0' NOT NULL,
	"cost_version" integer DEFAULT 0 NOT NULL,
	"low_stock_level" integer DEFAULT 0 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "variants_sku_unique" UNIQUE("normalized_sku","business_id"),
	CONSTRAINT "variants_barcode_unique" UNIQUE("normalized_barcode","business_id"),
	CONSTRAINT "variants_amounts_check" CHECK (price >= 0 and avg_cost >= 0 and low_stock_level >= 0)
);
--> statement-breakpoint
CREATE TABLE "cost_corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cost_corrections_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"cost_variance" numeric(24, 2) NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"ledger_amount" numeric(12, 2) NOT NULL,
	"lines" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"variant_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"ordered_qty" integer NOT NULL,
	"returned_qty" integer DEFAULT 0 NOT NULL,
	"unit_cost" numeric(16, 6) NOT NULL,
	CONSTRAINT "purchase_lines_qty_check" CHECK (ordered_qty > 0 and returned_qty between 0 and qty),
	CONSTRAINT "purchase_lines_cost_check" CHECK (unit_cost >= 0)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "purchases_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"supplier_name" text NOT NULL,
	"normalized_supplier_name" text NOT NULL,
	"invoice_number" text,
	"search_text" text NOT NULL,
	"status" "purchase_status" DEFAULT 'draft' NOT NULL,
	"other_charges" numeric(12, 2) NOT NULL,
	"total" numeric(12, 2) NOT NULL,
	"backorder_of_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone,
	"received_by" uuid,
	CONSTRAINT "purchases_backorder_unique" UNIQUE("backorder_of_id"),
	CONSTRAINT "purchases_received_check" CHECK ((status = 'received') = (received_at is not null)),
	CONSTRAINT "purchases_amounts_check" CHECK (other_charges between 0 and total)
);
--> statement-breakpoint
CREATE TABLE "supplier_returns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplier_returns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"cost_variance" numeric(24, 2) NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"total" numeric(12, 2) NOT NULL,
	"lines" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"member_id" uuid,
	"sale_count" integer DEFAULT 0 NOT NULL,
	"qty_sold" bigint DEFAULT 0 NOT NULL,
	"qty_received" bigint DEFAULT 0 NOT NULL,
	"sales_total" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"cash_total" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"card_total" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"online_total" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"refund_total" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"tax" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"cost_total" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	CONSTRAINT "daily_totals_key" UNIQUE NULLS NOT DISTINCT("branch_id","date","member_id")
);
--> statement-breakpoint
CREATE TABLE "daily_variant_totals" (
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"member_id" uuid NOT NULL,
	"variant_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty_sold" bigint DEFAULT 0 NOT NULL,
	"qty_received" bigint DEFAULT 0 NOT NULL,
	"net_sales" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	CONSTRAINT "daily_variant_totals_key" PRIMARY KEY("branch_id","date","member_id","variant_id")
);
--> statement-breakpoint
CREATE TABLE "payment_corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_corrections_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"previous_paid_cash" numeric(12, 2) NOT NULL,
	"previous_paid_card" numeric(12, 2) NOT NULL,
	"paid_cash" numeric(12, 2) NOT NULL,
	"paid_card" numeric(12, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sale_lines" (
	"sale_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"variant_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"qty" integer NOT NULL,
	"returned_qty" integer DEFAULT 0 NOT NULL,
	"restocked_qty" integer DEFAULT 0 NOT NULL,
	"shortfall_qty" integer DEFAULT 0 NOT NULL,
	"cost_version" integer NOT NULL,
	"taxable" boolean NOT NULL,
	"track_stock" boolean NOT NULL,
	"product_name" text NOT NULL,
	"attrs" json NOT NULL,
	"sku" text NOT NULL,
	"unit_price" numeric(12, 2) NOT NULL,
	"line_discount" numeric(12, 2) NOT NULL,
	"unit_cost" numeric(16, 6) NOT NULL,
	"restock_cost" numeric(16, 6) NOT NULL,
	CONSTRAINT "sale_lines_sale_id_id_pk" PRIMARY KEY("sale_id","id"),
	CONSTRAINT "sale_lines_qty_check" CHECK (qty > 0 and returned_qty <= qty and restocked_qty between 0 and returned_qty),
	CONSTRAINT "sale_lines_discount_check" CHECK (line_discount between 0 and qty * unit_price)
);
--> statement-breakpoint
CREATE TABLE "sale_return_lines" (
	"sale_return_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"business_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"sale_line_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"net" numeric(12, 2) NOT NULL,
	"restock" boolean NOT NULL,
	CONSTRAINT "sale_return_lines_sale_return_id_position_pk" PRIMARY KEY("sale_return_id","position"),
	CONSTRAINT "sale_return_lines_qty_check" CHECK (qty > 0)
);
--> statement-breakpoint
CREATE TABLE "sale_returns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sale_returns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"tax" numeric(12, 2) NOT NULL,
	"total" numeric(12, 2) NOT NULL,
	"refund_cash" numeric(12, 2) NOT NULL,
	"refund_card" numeric(12, 2) NOT NULL,
	"cost_total" numeric(24, 2) NOT NULL,
	"is_cash_refund_of_card_payment" boolean NOT NULL,
	"reason" text,
	CONSTRAINT "sale_returns_refund_check" CHECK (refund_cash >= 0 and refund_card >= 0 and refund_cash + refund_card = total)
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sales_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"shift_id" uuid,
	"member_id" uuid NOT NULL,
	"source" "sale_source" NOT NULL,
	"status" "sale_status" NOT NULL,
	"number" integer NOT NULL,
	"receipt_code" text NOT NULL,
	"subtotal" numeric(12, 2) NOT NULL,
	"discount" numeric(12, 2) NOT NULL,
	"tax_rate_pct" numeric(7, 4) NOT NULL,
	"tax" numeric(12, 2) NOT NULL,
	"total" numeric(12, 2) NOT NULL,
	"cost_total" numeric(24, 2) NOT NULL,
	"paid_cash" numeric(12, 2) NOT NULL,
	"paid_card" numeric(12, 2) NOT NULL,
	"line_count" integer NOT NULL,
	"review_reasons" text[] NOT NULL,
	"needs_review" boolean NOT NULL,
	"reviewed_at" timestamp(3) with time zone,
	"reviewed_by" uuid,
	"review_note" text,
	"sold_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sales_number_unique" UNIQUE("number","branch_id"),
	CONSTRAINT "sales_total_check" CHECK (total = subtotal - discount + tax),
	CONSTRAINT "sales_payment_check" CHECK (paid_card between 0 and total and paid_cash + paid_card >= total),
	CONSTRAINT "sales_shift_check" CHECK ((source = 'pos') = (shift_id is not null))
);
--> statement-breakpoint
CREATE TABLE "cash_movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cash_movements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"kind" "cash_movement_kind" NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"reason" text NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "cash_movements_amount_check" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shifts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"status" "shift_status" DEFAULT 'open' NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"opening_float" numeric(12, 2) NOT NULL,
	"cash_sales" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"cash_refunds" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"cash_in" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"cash_out" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"card_sales" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"card_refunds" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"sale_count" integer DEFAULT 0 NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"closed_by" uuid,
	"counted_cash" numeric(12, 2),
	"difference" numeric(24, 2),
	"note" text,
	"late_sale_count" integer DEFAULT 0 NOT NULL,
	"late_counted_cash" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	"uncounted_cash" numeric(24, 2) DEFAULT '0.00' NOT NULL,
	CONSTRAINT "shifts_closed_check" CHECK (num_nulls(closed_at, closed_by, counted_cash, difference) = case status when 'open' then 4 else 0 end),
	CONSTRAINT "shifts_note_check" CHECK (difference = 0 or note is not null)
);
--> statement-breakpoint
CREATE TABLE "stock_adjustments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"lines" json NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"variant_id" uuid NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"qty" integer DEFAULT 0 NOT NULL,
	"reserved_qty" integer DEFAULT 0 NOT NULL,
	"low_stock_level" integer NOT NULL,
	"is_low" boolean GENERATED ALWAYS AS (qty - reserved_qty <= low_stock_level) STORED,
	CONSTRAINT "stock_levels_variant_id_warehouse_id_pk" PRIMARY KEY("variant_id","warehouse_id"),
	CONSTRAINT "stock_levels_qty_check" CHECK (qty >= 0 and reserved_qty >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stock_moves_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"variant_id" uuid NOT NULL,
	"kind" "stock_move_kind" NOT NULL,
	"delta" integer NOT NULL,
	"ref_id" uuid NOT NULL,
	"unit_cost" numeric(16, 6) NOT NULL,
	"reason" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stock_moves_delta_check" CHECK (delta <> 0)
);
--> statement-breakpoint
CREATE TABLE "transfer_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"transfer_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"variant_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "transfer_lines_qty_check" CHECK (qty > 0)
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transfers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"from_warehouse_id" uuid NOT NULL,
	"to_warehouse_id" uuid NOT NULL,
	"status" "transfer_status" DEFAULT 'draft' NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"received_at" timestamp(3) with time zone,
	CONSTRAINT "transfers_warehouses_check" CHECK (from_warehouse_id <> to_warehouse_id)
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "warehouses_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"is_default_sales" boolean NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "warehouses_branch_unique" UNIQUE("branch_id","id"),
	CONSTRAINT "warehouses_default_sales_check" CHECK (not (is_default_sales and archived))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branch_counters" ADD CONSTRAINT "branch_counters_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_parent_id_categories_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_history" ADD CONSTRAINT "cost_history_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_tokens" ADD CONSTRAINT "link_tokens_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_order_lines" ADD CONSTRAINT "online_order_lines_order_id_online_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."online_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_order_lines" ADD CONSTRAINT "online_order_lines_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_orders" ADD CONSTRAINT "online_orders_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_orders" ADD CONSTRAINT "online_orders_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_orders" ADD CONSTRAINT "online_orders_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "variants" ADD CONSTRAINT "variants_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_corrections" ADD CONSTRAINT "cost_corrections_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_corrections" ADD CONSTRAINT "cost_corrections_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_lines" ADD CONSTRAINT "purchase_lines_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_lines" ADD CONSTRAINT "purchase_lines_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_backorder_of_id_purchases_id_fk" FOREIGN KEY ("backorder_of_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_received_by_members_id_fk" FOREIGN KEY ("received_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_returns" ADD CONSTRAINT "supplier_returns_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_returns" ADD CONSTRAINT "supplier_returns_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_corrections" ADD CONSTRAINT "payment_corrections_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_corrections" ADD CONSTRAINT "payment_corrections_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_corrections" ADD CONSTRAINT "payment_corrections_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_return_lines" ADD CONSTRAINT "sale_return_lines_sale_return_id_sale_returns_id_fk" FOREIGN KEY ("sale_return_id") REFERENCES "public"."sale_returns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_return_lines" ADD CONSTRAINT "sale_return_lines_sale_line_fk" FOREIGN KEY ("sale_id","sale_line_id") REFERENCES "public"."sale_lines"("sale_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_returns" ADD CONSTRAINT "sale_returns_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_returns" ADD CONSTRAINT "sale_returns_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_returns" ADD CONSTRAINT "sale_returns_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_reviewed_by_members_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_warehouse_fk" FOREIGN KEY ("branch_id","warehouse_id") REFERENCES "public"."warehouses"("branch_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_movements" ADD CONSTRAINT "cash_movements_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_movements" ADD CONSTRAINT "cash_movements_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_closed_by_members_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_adjustments" ADD CONSTRAINT "stock_adjustments_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_adjustments" ADD CONSTRAINT "stock_adjustments_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_warehouse_id_warehouses_id_fk" FOREIGN KEY ("from_warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_warehouse_id_warehouses_id_fk" FOREIGN KEY ("to_warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warehouses" ADD CONSTRAINT "warehouses_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_member_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "branches_business_index" ON "branches" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "categories_business_index" ON "categories" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "categories_parent_index" ON "categories" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_branch_index" ON "ledger_entries" USING btree ("branch_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "ledger_entries_kind_index" ON "ledger_entries" USING btree ("branch_id","kind","created_at","sequence");--> statement-breakpoint
CREATE INDEX "link_tokens_member_index" ON "link_tokens" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_owner_unique" ON "members" USING btree ("business_id") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "online_order_lines_variant_index" ON "online_order_lines" USING btree ("variant_id");--> statement-breakpoint
CREATE INDEX "online_orders_business_index" ON "online_orders" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "online_orders_status_index" ON "online_orders" USING btree ("business_id","status","sequence");--> statement-breakpoint
CREATE INDEX "online_orders_branch_index" ON "online_orders" USING btree ("branch_id","sequence");--> statement-breakpoint
CREATE INDEX "online_orders_branch_status_index" ON "online_orders" USING btree ("branch_id","status","sequence");--> statement-breakpoint
CREATE INDEX "products_name_index" ON "products" USING btree ("business_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_category_index" ON "products" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "variants_business_index" ON "variants" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "variants_combination_unique" ON "variants" USING btree ("product_id",md5(combination_key));--> statement-breakpoint
CREATE INDEX "variants_search_index" ON "variants" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "cost_corrections_purchase_index" ON "cost_corrections" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "purchase_lines_purchase_index" ON "purchase_lines" USING btree ("purchase_id","position");--> statement-breakpoint
CREATE INDEX "purchase_lines_variant_index" ON "purchase_lines" USING btree ("variant_id");--> statement-breakpoint
CREATE INDEX "purchases_business_index" ON "purchases" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "purchases_branch_index" ON "purchases" USING btree ("branch_id","status","sequence");--> statement-breakpoint
CREATE INDEX "purchases_search_index" ON "purchases" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "supplier_returns_purchase_index" ON "supplier_returns" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "payment_corrections_sale_index" ON "payment_corrections" USING btree ("sale_id");--> statement-breakpoint
CREATE INDEX "payment_corrections_shift_index" ON "payment_corrections" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "sale_lines_variant_index" ON "sale_lines" USING btree ("variant_id","cost_version");--> statement-breakpoint
CREATE INDEX "sale_returns_sale_index" ON "sale_returns" USING btree ("sale_id");--> statement-breakpoint
CREATE INDEX "sale_returns_shift_index" ON "sale_returns" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "sales_business_index" ON "sales" USING btree ("business_id","sold_at","sequence");--> statement-breakpoint
CREATE INDEX "sales_branch_index" ON "sales" USING btree ("branch_id","sold_at","sequence");--> statement-breakpoint
CREATE INDEX "sales_member_index" ON "sales" USING btree ("member_id","sold_at","sequence");--> statement-breakpoint
CREATE INDEX "sales_shift_index" ON "sales" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "sales_receipt_code_index" ON "sales" USING btree ("receipt_code");--> statement-breakpoint
CREATE INDEX "sales_review_index" ON "sales" USING btree ("business_id","sold_at","sequence") WHERE needs_review;--> statement-breakpoint
CREATE INDEX "cash_movements_shift_index" ON "cash_movements" USING btree ("shift_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_open_unique" ON "shifts" USING btree ("branch_id","member_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "shifts_business_index" ON "shifts" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "shifts_branch_index" ON "shifts" USING btree ("branch_id","sequence");--> statement-breakpoint
CREATE INDEX "shifts_member_index" ON "shifts" USING btree ("member_id","sequence");--> statement-breakpoint
CREATE INDEX "stock_levels_warehouse_index" ON "stock_levels" USING btree ("warehouse_id","variant_id");--> statement-breakpoint
CREATE INDEX "stock_levels_low_index" ON "stock_levels" USING btree ("warehouse_id") WHERE is_low;--> statement-breakpoint
CREATE INDEX "stock_moves_business_index" ON "stock_moves" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "stock_moves_warehouse_index" ON "stock_moves" USING btree ("warehouse_id","sequence");--> statement-breakpoint
CREATE INDEX "stock_moves_variant_index" ON "stock_moves" USING btree ("variant_id","sequence");--> statement-breakpoint
CREATE INDEX "transfer_lines_transfer_index" ON "transfer_lines" USING btree ("transfer_id","position");--> statement-breakpoint
CREATE INDEX "transfer_lines_variant_index" ON "transfer_lines" USING btree ("variant_id");--> statement-breakpoint
CREATE INDEX "transfers_business_index" ON "transfers" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE INDEX "transfers_status_index" ON "transfers" USING btree ("business_id","status","sequence");--> statement-breakpoint
CREATE INDEX "warehouses_business_index" ON "warehouses" USING btree ("business_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "warehouses_default_sales_unique" ON "warehouses" USING btree ("branch_id") WHERE is_default_sales;