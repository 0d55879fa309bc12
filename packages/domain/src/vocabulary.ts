// The closed sets of the data model, shared by the database, the contracts and the screens.

export const CATEGORIES = ['nightlife', 'festival'] as const
export type Category = (typeof CATEGORIES)[number]

export const VENUE_TYPES = ['club', 'bar', 'beach', 'square', 'other'] as const
export type VenueType = (typeof VENUE_TYPES)[number]

export const EVENT_STATUSES = ['draft', 'published', 'cancelled', 'hidden'] as const
export type EventStatus = (typeof EVENT_STATUSES)[number]

export const BUSINESS_KINDS = ['club', 'bar', 'organiser', 'festival_committee'] as const
export type BusinessKind = (typeof BUSINESS_KINDS)[number]

/** `exact` is a pin that someone placed; `town` is the centre of the town. */
export const PRECISIONS = ['exact', 'town'] as const
export type Precision = (typeof PRECISIONS)[number]

export const USER_ROLES = ['member', 'organiser', 'moderator'] as const
export type UserRole = (typeof USER_ROLES)[number]

export const REMINDER_LEADS_MIN = [30, 60, 120] as const
export type ReminderLeadMin = (typeof REMINDER_LEADS_MIN)[number]

export const STAT_KINDS = ['view', 'profile_open', 'map_click', 'ticket_click'] as const
export type StatKind = (typeof STAT_KINDS)[number]

export const COLLAB_TYPES = ['wanted', 'offering'] as const
export type CollabType = (typeof COLLAB_TYPES)[number]

export const COLLAB_ROLES = ['photographer', 'dj', 'promoter', 'staff'] as const
export type CollabRole = (typeof COLLAB_ROLES)[number]

export const COLLAB_STATUSES = ['open', 'closed', 'hidden'] as const
export type CollabStatus = (typeof COLLAB_STATUSES)[number]

export const REPORT_TARGETS = ['message', 'post', 'event'] as const
export type ReportTarget = (typeof REPORT_TARGETS)[number]

/** The reasons that the app offers. The API takes any text. */
export const REPORT_REASONS = ['spam', 'abuse', 'illegal', 'untrue', 'other'] as const

export const REPORT_STATUSES = ['open', 'resolved'] as const

export const IMAGE_KINDS = ['poster', 'logo'] as const
export type ImageKind = (typeof IMAGE_KINDS)[number]

/** `row` fits a list row, `card` the large card, and `full` a detail screen. */
export const IMAGE_SIZES = ['row', 'card', 'full'] as const
export type ImageSize = (typeof IMAGE_SIZES)[number]
