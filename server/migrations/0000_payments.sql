CREATE TABLE "payments" (
	"ref_hash" text PRIMARY KEY NOT NULL,
	"device_hash" text NOT NULL,
	"credited" integer NOT NULL,
	"is_test" boolean NOT NULL
);
