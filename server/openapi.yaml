openapi: 3.0.3
info:
  title: Porchlight API
  version: 1.0.0
paths:
  /api/v1/analytics/events:
    post:
      operationId: analytics_events_create
      description: Store screen views. Refused unless the user has opted in.
      tags:
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnalyticsBatchRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/app-store/notifications:
    post:
      operationId: app_store_notifications_create
      description: Receive an App Store Server Notification V2. Apple retries until
        it gets a 200.
      tags:
      - app-store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
        required: true
      responses:
        '200':
          description: No response body
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/devices:
    post:
      operationId: devices_create
      description: Registers the push token of the phone that holds the caller's session.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families:
    post:
      operationId: families_create
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateFamilyRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}:
    patch:
      operationId: families_partial_update
      description: Rename the family, or set its time zone. Parents only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFamilyRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/child-locations:
    get:
      operationId: families_child_locations_list
      description: The latest position and location permission of each child whose
        safety is on.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChildLocationList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/child-locations/{id}:
    get:
      operationId: families_child_locations_retrieve
      description: The latest position and location permission of each child whose
        safety is on.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChildLocation'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/child-locations/{id}/report-permission:
    post:
      operationId: families_child_locations_report_permission_create
      description: The latest position and location permission of each child whose
        safety is on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PermissionReportRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/child-locations/{id}/share:
    post:
      operationId: families_child_locations_share_create
      description: The latest position and location permission of each child whose
        safety is on.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/delete:
    post:
      operationId: families_delete_create
      description: Close the family now, and queue it for the purge. Owner only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmDeletionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/direct-message-permissions:
    get:
      operationId: families_direct_message_permissions_list
      description: Whom each child and service worker may message. Parents only.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDirectMessagePermissionList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/direct-message-permissions/{id}:
    get:
      operationId: families_direct_message_permissions_retrieve
      description: Whom each child and service worker may message. Parents only.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectMessagePermission'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_direct_message_permissions_partial_update
      description: Whom each child and service worker may message. Parents only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDirectMessagePermissionRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/dose-logs:
    get:
      operationId: families_dose_logs_list
      description: Reports that a dose was taken. A member's second report of a dose
        returns their first.
      parameters:
      - in: query
        name: before
        schema:
          type: string
          format: date
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: health_item_id
        schema:
          type: string
          format: uuid
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDoseLogList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_dose_logs_create
      description: Reports that a dose was taken. A member's second report of a dose
        returns their first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseLogRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/dose-logs/{id}:
    get:
      operationId: families_dose_logs_retrieve
      description: Reports that a dose was taken. A member's second report of a dose
        returns their first.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseLog'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_dose_logs_destroy
      description: Reports that a dose was taken. A member's second report of a dose
        returns their first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/events:
    get:
      operationId: families_events_list
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from_date
        schema:
          type: string
          format: date
      - in: query
        name: to_date
        schema:
          type: string
          format: date
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_events_create
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/events/{id}:
    get:
      operationId: families_events_retrieve
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_events_partial_update
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_events_destroy
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/events/{id}/delete-occurrences:
    post:
      operationId: families_events_delete_occurrences_create
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteOccurrencesRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/events/{id}/edit-occurrences:
    post:
      operationId: families_events_edit_occurrences_create
      description: Single events and series. PATCH and DELETE apply to a whole series.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EditOccurrencesRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/events/import:
    post:
      operationId: families_events_import_create
      description: Imports an .ics file in one transaction. Repeating a request changes
        nothing.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CalendarImportRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/exports:
    get:
      operationId: families_exports_list
      description: The caller's data export. Its status arrives through the change
        feed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExportList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_exports_create
      description: The caller's data export. Its status arrives through the change
        feed.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/exports/{id}:
    get:
      operationId: families_exports_retrieve
      description: The caller's data export. Its status arrives through the change
        feed.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/exports/{id}/download:
    get:
      operationId: families_exports_download_retrieve
      description: The caller's data export. Its status arrives through the change
        feed.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/grades:
    get:
      operationId: families_grades_list
      description: A child's grades. The value is free text.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGradeList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_grades_create
      description: A child's grades. The value is free text.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GradeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/grades/{id}:
    get:
      operationId: families_grades_retrieve
      description: A child's grades. The value is free text.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Grade'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_grades_partial_update
      description: A child's grades. The value is free text.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGradeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_grades_destroy
      description: A child's grades. The value is free text.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/health-items:
    get:
      operationId: families_health_items_list
      description: Medications, allergies, vaccinations and appointments.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHealthItemList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_health_items_create
      description: Medications, allergies, vaccinations and appointments.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HealthItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/health-items/{id}:
    get:
      operationId: families_health_items_retrieve
      description: Medications, allergies, vaccinations and appointments.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthItem'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_health_items_partial_update
      description: Medications, allergies, vaccinations and appointments.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHealthItemRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_health_items_destroy
      description: Medications, allergies, vaccinations and appointments.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/invites:
    get:
      operationId: families_invites_list
      description: Single-use invite codes. Parents only.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInviteList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_invites_create
      description: Single-use invite codes. Parents only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/invites/{id}:
    get:
      operationId: families_invites_retrieve
      description: Single-use invite codes. Parents only.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_invites_destroy
      description: Single-use invite codes. Parents only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/leave:
    post:
      operationId: families_leave_create
      description: End the caller's membership. Neither the owner nor a child can
        leave.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/list-items:
    get:
      operationId: families_list_items_list
      description: The items of visible lists.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListItemList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_list_items_create
      description: The items of visible lists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/list-items/{id}:
    get:
      operationId: families_list_items_retrieve
      description: The items of visible lists.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListItem'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_list_items_partial_update
      description: The items of visible lists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedListItemRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_list_items_destroy
      description: The items of visible lists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/list-items/{id}/check:
    post:
      operationId: families_list_items_check_create
      description: The items of visible lists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/list-items/{id}/uncheck:
    post:
      operationId: families_list_items_uncheck_create
      description: The items of visible lists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UncheckRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/lists:
    get:
      operationId: families_lists_list
      description: Shopping lists and household checklists.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_lists_create
      description: Shopping lists and household checklists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/lists/{id}:
    get:
      operationId: families_lists_retrieve
      description: Shopping lists and household checklists.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/List'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_lists_partial_update
      description: Shopping lists and household checklists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedListRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_lists_destroy
      description: Shopping lists and household checklists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/lists/{id}/clear-checked:
    post:
      operationId: families_lists_clear_checked_create
      description: Shopping lists and household checklists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClearCheckedRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/lists/{id}/delete-suggestions:
    post:
      operationId: families_lists_delete_suggestions_create
      description: Shopping lists and household checklists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteSuggestionsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/lists/{id}/reset:
    post:
      operationId: families_lists_reset_create
      description: Shopping lists and household checklists.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UncheckRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/location-requests:
    get:
      operationId: families_location_requests_list
      description: A parent's requests for a child's position.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLocationRequestList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_location_requests_create
      description: A parent's requests for a child's position.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationRequestRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/location-requests/{id}:
    get:
      operationId: families_location_requests_retrieve
      description: A parent's requests for a child's position.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationRequest'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/location-requests/{id}/decline:
    post:
      operationId: families_location_requests_decline_create
      description: A parent's requests for a child's position.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/location-requests/{id}/mark-unavailable:
    post:
      operationId: families_location_requests_mark_unavailable_create
      description: A parent's requests for a child's position.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/location-requests/{id}/share:
    post:
      operationId: families_location_requests_share_create
      description: A parent's requests for a child's position.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/members:
    get:
      operationId: families_members_list
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_members_create
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/members/{id}:
    get:
      operationId: families_members_retrieve
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_members_partial_update
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_members_destroy
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/members/{id}/change-role:
    post:
      operationId: families_members_change_role_create
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeRoleRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/members/{id}/delete-account:
    post:
      operationId: families_members_delete_account_create
      description: Erase a child's personal records and, unless already removed, the
        child's account.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmDeletionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/members/{id}/reset-password:
    post:
      operationId: families_members_reset_password_create
      description: Set a child's password, sign the child out everywhere, and return
        the username.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildLoginRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChildLogin'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/members/{id}/set-permissions:
    post:
      operationId: families_members_set_permissions_create
      description: The family's members, including removed ones. POST adds a pet or
        a child without a login.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PermissionsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/messages:
    get:
      operationId: families_messages_list
      description: The messages of visible threads, newest first.
      parameters:
      - in: query
        name: before_sequence
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: thread_id
        schema:
          type: string
          format: uuid
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_messages_create
      description: The messages of visible threads, newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/messages/{id}:
    get:
      operationId: families_messages_retrieve
      description: The messages of visible threads, newest first.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_messages_destroy
      description: The messages of visible threads, newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/messages/read:
    post:
      operationId: families_messages_read_create
      description: Mark a thread as read up to sequence.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notes:
    get:
      operationId: families_notes_list
      description: The member's own notes, and those shared with them.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoteList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_notes_create
      description: The member's own notes, and those shared with them.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notes/{id}:
    get:
      operationId: families_notes_retrieve
      description: The member's own notes, and those shared with them.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_notes_partial_update
      description: The member's own notes, and those shared with them.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNoteRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_notes_destroy
      description: The member's own notes, and those shared with them.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notification-settings:
    get:
      operationId: families_notification_settings_list
      description: The caller's switches by category, in this family.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationSettingsList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notification-settings/{id}:
    get:
      operationId: families_notification_settings_retrieve
      description: The caller's switches by category, in this family.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_notification_settings_partial_update
      description: The caller's switches by category, in this family.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notifications:
    get:
      operationId: families_notifications_list
      description: The caller's inbox.
      parameters:
      - in: query
        name: created_before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notifications/{id}:
    get:
      operationId: families_notifications_retrieve
      description: The caller's inbox.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notifications/{id}/read:
    post:
      operationId: families_notifications_read_create
      description: The caller's inbox.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/notifications/read-all:
    post:
      operationId: families_notifications_read_all_create
      description: The caller's inbox.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkAllReadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/point-transactions:
    get:
      operationId: families_point_transactions_list
      description: The history of each balance. POST is a parent's adjustment.
      parameters:
      - in: query
        name: created_before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPointTransactionList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_point_transactions_create
      description: The history of each balance. POST is a parent's adjustment.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PointTransactionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/point-transactions/{id}:
    get:
      operationId: families_point_transactions_retrieve
      description: The history of each balance. POST is a parent's adjustment.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointTransaction'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/purchases:
    post:
      operationId: families_purchases_create
      description: Verify a receipt with its store, and record the subscription. Safe
        to repeat.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/redemptions:
    get:
      operationId: families_redemptions_list
      description: Requests for rewards. DELETE withdraws a pending one.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRedemptionList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_redemptions_create
      description: Requests for rewards. DELETE withdraws a pending one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/redemptions/{id}:
    get:
      operationId: families_redemptions_retrieve
      description: Requests for rewards. DELETE withdraws a pending one.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_redemptions_destroy
      description: Requests for rewards. DELETE withdraws a pending one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/redemptions/{id}/approve:
    post:
      operationId: families_redemptions_approve_create
      description: Requests for rewards. DELETE withdraws a pending one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/redemptions/{id}/reject:
    post:
      operationId: families_redemptions_reject_create
      description: Requests for rewards. DELETE withdraws a pending one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/rewards:
    get:
      operationId: families_rewards_list
      description: The family's reward catalog.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRewardList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_rewards_create
      description: The family's reward catalog.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RewardRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/rewards/{id}:
    get:
      operationId: families_rewards_retrieve
      description: The family's reward catalog.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reward'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_rewards_partial_update
      description: The family's reward catalog.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRewardRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_rewards_destroy
      description: The family's reward catalog.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/routine-runs:
    get:
      operationId: families_routine_runs_list
      description: The progress of visible routines, by date.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRoutineRunList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/routine-runs/{id}:
    get:
      operationId: families_routine_runs_retrieve
      description: The progress of visible routines, by date.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoutineRun'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/routines:
    get:
      operationId: families_routines_list
      description: 'Routines: ordered steps that a member repeats on chosen weekdays.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRoutineList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_routines_create
      description: 'Routines: ordered steps that a member repeats on chosen weekdays.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoutineRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/routines/{id}:
    get:
      operationId: families_routines_retrieve
      description: 'Routines: ordered steps that a member repeats on chosen weekdays.'
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_routines_partial_update
      description: 'Routines: ordered steps that a member repeats on chosen weekdays.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRoutineRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_routines_destroy
      description: 'Routines: ordered steps that a member repeats on chosen weekdays.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/routines/{id}/set-step:
    post:
      operationId: families_routines_set_step_create
      description: 'Routines: ordered steps that a member repeats on chosen weekdays.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetStepRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/safe-places:
    get:
      operationId: families_safe_places_list
      description: Named circles for enter and leave alerts.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSafePlaceList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_safe_places_create
      description: Named circles for enter and leave alerts.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SafePlaceRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/safe-places/{id}:
    get:
      operationId: families_safe_places_retrieve
      description: Named circles for enter and leave alerts.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SafePlace'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_safe_places_partial_update
      description: Named circles for enter and leave alerts.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSafePlaceRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_safe_places_destroy
      description: Named circles for enter and leave alerts.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/safe-places/{id}/report-transition:
    post:
      operationId: families_safe_places_report_transition_create
      description: Named circles for enter and leave alerts.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransitionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/safety-alerts:
    get:
      operationId: families_safety_alerts_list
      description: A child's alerts. Only the kinds pickup and arrived can be created
        here.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSafetyAlertList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_safety_alerts_create
      description: A child's alerts. Only the kinds pickup and arrived can be created
        here.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SafetyAlertRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/safety-alerts/{id}:
    get:
      operationId: families_safety_alerts_retrieve
      description: A child's alerts. Only the kinds pickup and arrived can be created
        here.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SafetyAlert'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/safety-alerts/{id}/answer:
    post:
      operationId: families_safety_alerts_answer_create
      description: A child's alerts. Only the kinds pickup and arrived can be created
        here.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/school-contacts:
    get:
      operationId: families_school_contacts_list
      description: Teachers and offices of a child's school.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSchoolContactList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_school_contacts_create
      description: Teachers and offices of a child's school.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SchoolContactRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/school-contacts/{id}:
    get:
      operationId: families_school_contacts_retrieve
      description: Teachers and offices of a child's school.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchoolContact'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_school_contacts_partial_update
      description: Teachers and offices of a child's school.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSchoolContactRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_school_contacts_destroy
      description: Teachers and offices of a child's school.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/school-notes:
    get:
      operationId: families_school_notes_list
      description: Notes about a child's school.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSchoolNoteList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_school_notes_create
      description: Notes about a child's school.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SchoolNoteRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/school-notes/{id}:
    get:
      operationId: families_school_notes_retrieve
      description: Notes about a child's school.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchoolNote'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_school_notes_partial_update
      description: Notes about a child's school.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSchoolNoteRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_school_notes_destroy
      description: Notes about a child's school.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/school-periods:
    get:
      operationId: families_school_periods_list
      description: The lessons of a child's weekly timetable.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSchoolPeriodList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_school_periods_create
      description: The lessons of a child's weekly timetable.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SchoolPeriodRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/school-periods/{id}:
    get:
      operationId: families_school_periods_retrieve
      description: The lessons of a child's weekly timetable.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchoolPeriod'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_school_periods_partial_update
      description: The lessons of a child's weekly timetable.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSchoolPeriodRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_school_periods_destroy
      description: The lessons of a child's weekly timetable.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/subscriptions:
    get:
      operationId: families_subscriptions_list
      description: Read access to a collection. A hidden record answers 404, exactly
        as a missing one does.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSubscriptionList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/subscriptions/{id}:
    get:
      operationId: families_subscriptions_retrieve
      description: Read access to a collection. A hidden record answers 404, exactly
        as a missing one does.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/sync:
    get:
      operationId: families_sync_retrieve
      description: 'The member''s records: a delta since cursor, or a snapshot that
        replaces the cache.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sync'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/tasks:
    get:
      operationId: families_tasks_list
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: query
        name: assignee_id
        schema:
          type: string
          format: uuid
      - in: query
        name: completed_before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: families_tasks_create
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/tasks/{id}:
    get:
      operationId: families_tasks_retrieve
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: families_tasks_partial_update
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: families_tasks_destroy
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/tasks/{id}/approve:
    post:
      operationId: families_tasks_approve_create
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/tasks/{id}/complete:
    post:
      operationId: families_tasks_complete_create
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteTaskRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/tasks/{id}/reopen:
    post:
      operationId: families_tasks_reopen_create
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/tasks/{id}/send-back:
    post:
      operationId: families_tasks_send_back_create
      description: Tasks. With completed_before, the list is ordered by completion,
        newest first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendBackRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/threads:
    get:
      operationId: families_threads_list
      description: The family thread and the member's direct threads.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadList'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/threads/{id}:
    get:
      operationId: families_threads_retrieve
      description: The family thread and the member's direct threads.
      parameters:
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/families/{family_id}/transfer:
    post:
      operationId: families_transfer_create
      description: Make another parent the owner. Owner only.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: family_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - families
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferOwnershipRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/invites/accept:
    post:
      operationId: invites_accept_create
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptInviteRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/me:
    get:
      operationId: me_retrieve
      description: The signed-in user, their settings and their memberships.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      description: The signed-in user, their settings and their memberships.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/me/delete:
    post:
      operationId: me_delete_create
      description: End the user's access now, and queue the account for the purge.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmDeletionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/media:
    post:
      operationId: media_create
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/media/{key}:
    get:
      operationId: media_retrieve
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 1934a75761ee1e9f
          default: full
          minLength: 1
      tags:
      - media
      security:
      - bearer: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/time-zones:
    get:
      operationId: time_zones_retrieve
      description: The IANA time zones that the app offers.
      tags:
      - time-zones
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeZones'
          description: ''
        default:
          description: A refusal
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AcceptInviteRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        display_name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - code
      - display_name
    AnalyticsBatchRequest:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsEventRequest'
          maxItems: 50
      required:
      - events
    AnalyticsEventRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^screen\.[A-Za-z]+$
        occurred_at:
          type: string
          format: date-time
      required:
      - name
      - occurred_at
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - signedPayload
    CalendarImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dry_run:
          type: boolean
          default: false
          description: Report, and store nothing.
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        category:
          enum:
          - general
          - school
          - health
          type: string
          x-spec-enum-id: 3cecf434ade0b4b5
          default: general
        applies_to_existing:
          type: boolean
          default: false
          description: Give assignee_ids and category to matched events too.
      required:
      - file
    ChangeRoleRequest:
      type: object
      properties:
        role:
          enum:
          - parent
          - co_parent
          - adult
          - child
          - service_worker
          - observer
          - pet
          type: string
          x-spec-enum-id: 28296916be820216
      required:
      - role
    CheckRequest:
      type: object
      properties:
        device_id:
          type: string
          format: uuid
      required:
      - device_id
    ChildLocation:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
          readOnly: true
        permission:
          enum:
          - undetermined
          - denied
          - foreground
          - background
          type: string
          x-spec-enum-id: 9631c1c38e7c19c9
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracy_m:
          type: number
          format: double
          nullable: true
        located_at:
          type: string
          format: date-time
          nullable: true
      required:
      - accuracy_m
      - child_id
      - id
      - lat
      - lng
      - located_at
      - permission
    ChildLogin:
      type: object
      properties:
        username:
          type: string
          readOnly: true
      required:
      - username
    ChildLoginRequest:
      type: object
      properties:
        password:
          type: string
          writeOnly: true
          minLength: 1
      required:
      - password
    ClearCheckedRequest:
      type: object
      properties:
        item_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
      required:
      - item_ids
    CompleteTaskRequest:
      type: object
      properties:
        photo_key:
          type: string
          format: uuid
          nullable: true
        completed_at:
          type: string
          format: date-time
          description: When the user completed the task. Defaults to now.
    ConfirmDeletionRequest:
      type: object
      properties:
        confirmation:
          type: string
          minLength: 1
          description: The word DELETE, as the user typed it.
      required:
      - confirmation
    CreateFamilyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        display_name:
          type: string
          minLength: 1
          maxLength: 60
        time_zone:
          type: string
          minLength: 1
      required:
      - display_name
      - id
      - name
      - time_zone
    DeleteOccurrencesRequest:
      type: object
      properties:
        occurrence_date:
          type: string
          format: date
        scope:
          enum:
          - this
          - following
          type: string
          x-spec-enum-id: a37ee489e9551b67
      required:
      - occurrence_date
      - scope
    DeleteSuggestionsRequest:
      type: object
      properties:
        suggestion_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - suggestion_ids
    DeviceRequest:
      type: object
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
      required:
      - platform
      - token
    DirectMessagePermission:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        member_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        is_allowed:
          type: boolean
      required:
      - id
      - is_allowed
      - member_ids
    DoseLog:
      type: object
      description: 'scheduled_time need not be in the schedule: a queued mark may
        predate an edit.'
      properties:
        id:
          type: string
          format: uuid
        health_item_id:
          type: string
          format: uuid
        scheduled_date:
          type: string
          format: date
        scheduled_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        scheduled_at:
          type: string
          format: date-time
          readOnly: true
        taken_at:
          type: string
          format: date-time
        marked_by_id:
          type: string
          format: uuid
          readOnly: true
      required:
      - health_item_id
      - id
      - marked_by_id
      - scheduled_at
      - scheduled_date
      - scheduled_time
      - taken_at
    DoseLogRequest:
      type: object
      description: 'scheduled_time need not be in the schedule: a queued mark may
        predate an edit.'
      properties:
        id:
          type: string
          format: uuid
        health_item_id:
          type: string
          format: uuid
        scheduled_date:
          type: string
          format: date
        scheduled_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        taken_at:
          type: string
          format: date-time
      required:
      - health_item_id
      - id
      - scheduled_date
      - scheduled_time
      - taken_at
    EditOccurrencesRequest:
      type: object
      description: The occurrences to replace, and the new event that replaces them.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 5000
        category:
          enum:
          - general
          - school
          - health
          type: string
          x-spec-enum-id: 3cecf434ade0b4b5
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        reminder_minutes:
          type: integer
          maximum: 40320
          minimum: 0
          nullable: true
        all_day:
          type: boolean
        start_at:
          type: string
          format: date-time
          nullable: true
        end_at:
          type: string
          format: date-time
          nullable: true
        time_zone:
          type: string
          minLength: 1
          description: Defaults to the family's zone.
          maxLength: 64
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrence_interval:
          type: integer
          maximum: 99
          minimum: 1
        recurrence_weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
        recurrence_week_of_month:
          enum:
          - 1
          - 2
          - 3
          - 4
          - -1
          - null
          type: integer
          x-spec-enum-id: 5ec1100b79811211
          nullable: true
        recurrence_day_of_month:
          type: integer
          maximum: 31
          minimum: 1
          nullable: true
        recurrence_end_date:
          type: string
          format: date
          nullable: true
        excluded_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 2000
        occurrence_date:
          type: string
          format: date
        scope:
          enum:
          - this
          - following
          type: string
          x-spec-enum-id: a37ee489e9551b67
      required:
      - id
      - occurrence_date
      - scope
      - title
    Error:
      type: object
      description: 'Documents the error body. `fields` is added in get_fields: Serializer
        reserves the name.'
      properties:
        code:
          type: string
        message:
          type: string
        limit:
          type: string
          description: Set on tier_limit_exceeded.
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - message
    Event:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 5000
        category:
          enum:
          - general
          - school
          - health
          type: string
          x-spec-enum-id: 3cecf434ade0b4b5
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        reminder_minutes:
          type: integer
          maximum: 40320
          minimum: 0
          nullable: true
        all_day:
          type: boolean
        start_at:
          type: string
          format: date-time
          nullable: true
        end_at:
          type: string
          format: date-time
          nullable: true
        time_zone:
          type: string
          description: Defaults to the family's zone.
          maxLength: 64
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrence_interval:
          type: integer
          maximum: 99
          minimum: 1
        recurrence_weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
        recurrence_week_of_month:
          enum:
          - 1
          - 2
          - 3
          - 4
          - -1
          - null
          type: integer
          x-spec-enum-id: 5ec1100b79811211
          nullable: true
        recurrence_day_of_month:
          type: integer
          maximum: 31
          minimum: 1
          nullable: true
        recurrence_end_date:
          type: string
          format: date
          nullable: true
        excluded_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 2000
        series_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        original_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        created_by_id:
          type: string
          format: uuid
          readOnly: true
      required:
      - all_day
      - assignee_ids
      - category
      - created_by_id
      - end_at
      - end_date
      - excluded_dates
      - id
      - location
      - notes
      - original_date
      - recurrence
      - recurrence_day_of_month
      - recurrence_end_date
      - recurrence_interval
      - recurrence_week_of_month
      - recurrence_weekdays
      - reminder_minutes
      - series_id
      - start_at
      - start_date
      - time_zone
      - title
    EventRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 5000
        category:
          enum:
          - general
          - school
          - health
          type: string
          x-spec-enum-id: 3cecf434ade0b4b5
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        reminder_minutes:
          type: integer
          maximum: 40320
          minimum: 0
          nullable: true
        all_day:
          type: boolean
        start_at:
          type: string
          format: date-time
          nullable: true
        end_at:
          type: string
          format: date-time
          nullable: true
        time_zone:
          type: string
          minLength: 1
          description: Defaults to the family's zone.
          maxLength: 64
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrence_interval:
          type: integer
          maximum: 99
          minimum: 1
        recurrence_weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
        recurrence_week_of_month:
          enum:
          - 1
          - 2
          - 3
          - 4
          - -1
          - null
          type: integer
          x-spec-enum-id: 5ec1100b79811211
          nullable: true
        recurrence_day_of_month:
          type: integer
          maximum: 31
          minimum: 1
          nullable: true
        recurrence_end_date:
          type: string
          format: date
          nullable: true
        excluded_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 2000
      required:
      - id
      - title
    Export:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - ready
          - failed
          - expired
          type: string
          x-spec-enum-id: 58df0a413286374f
          readOnly: true
        size_bytes:
          type: integer
          readOnly: true
          nullable: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - expires_at
      - id
      - size_bytes
      - status
    ExportRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    Family:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        owner_user_id:
          type: string
          format: uuid
          readOnly: true
        time_zone:
          type: string
          maxLength: 64
        tier:
          enum:
          - free
          - premium
          - family_plus
          type: string
          x-spec-enum-id: 221a5a8a2d901b1b
          readOnly: true
        tier_expires_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        tier_limits:
          allOf:
          - $ref: '#/components/schemas/TierLimits'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - name
      - owner_user_id
      - tier
      - tier_expires_at
      - tier_limits
      - time_zone
    Grade:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        subject:
          type: string
          maxLength: 60
        value:
          type: string
          maxLength: 20
        graded_on:
          type: string
          format: date
        note:
          type: string
          maxLength: 500
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - child_id
      - created_at
      - graded_on
      - id
      - note
      - subject
      - value
    GradeRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        subject:
          type: string
          minLength: 1
          maxLength: 60
        value:
          type: string
          minLength: 1
          maxLength: 20
        graded_on:
          type: string
          format: date
        note:
          type: string
          maxLength: 500
      required:
      - child_id
      - graded_on
      - id
      - subject
      - value
    HealthItem:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        type:
          enum:
          - medication
          - allergy
          - vaccination
          - appointment
          type: string
          x-spec-enum-id: 5e53d6cebc2c5c67
        name:
          type: string
          maxLength: 120
        details:
          type: string
          maxLength: 2000
        date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        schedule_times:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          maxItems: 12
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday and 7 is Sunday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        reminder_minutes:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - date
      - details
      - end_date
      - id
      - member_id
      - name
      - reminder_minutes
      - schedule_times
      - time
      - type
      - weekdays
    HealthItemRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        type:
          enum:
          - medication
          - allergy
          - vaccination
          - appointment
          type: string
          x-spec-enum-id: 5e53d6cebc2c5c67
        name:
          type: string
          minLength: 1
          maxLength: 120
        details:
          type: string
          maxLength: 2000
        date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        schedule_times:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          maxItems: 12
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday and 7 is Sunday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        reminder_minutes:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
      required:
      - id
      - member_id
      - name
      - type
    ImportRemark:
      type: object
      properties:
        reason:
          enum:
          - cancelled
          - invalid_dates
          - not_an_event
          - duplicate
          - not_editable
          - no_upcoming_occurrence
          - unsupported_rule
          - range_change
          - expanded
          - unknown_time_zone
          - unreadable_line
          - shortened
          - private
          type: string
          x-spec-enum-id: 177705d913537170
        count:
          type: integer
        titles:
          type: array
          items:
            type: string
      required:
      - count
      - reason
      - titles
    ImportReport:
      type: object
      properties:
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        deleted_count:
          type: integer
        events:
          type: array
          items:
            $ref: '#/components/schemas/ImportedEvent'
          description: A sample, upcoming events first.
        remarks:
          type: array
          items:
            $ref: '#/components/schemas/ImportRemark'
      required:
      - created_count
      - deleted_count
      - events
      - remarks
      - unchanged_count
      - updated_count
    ImportedEvent:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        start_at:
          type: string
          format: date-time
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
      required:
      - recurrence
      - start_at
      - start_date
      - title
    Invite:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          readOnly: true
        role:
          enum:
          - parent
          - co_parent
          - adult
          - child
          - service_worker
          - observer
          type: string
          x-spec-enum-id: 34baaaa1ceec4b3c
        expires_at:
          type: string
          format: date-time
          readOnly: true
        member_id:
          type: string
          format: uuid
          nullable: true
          description: A child without a login, who receives one.
        used_by_member_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - code
      - expires_at
      - id
      - member_id
      - role
      - used_by_member_id
    InviteRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - parent
          - co_parent
          - adult
          - child
          - service_worker
          - observer
          type: string
          x-spec-enum-id: 34baaaa1ceec4b3c
        member_id:
          type: string
          format: uuid
          nullable: true
          description: A child without a login, who receives one.
      required:
      - id
      - role
    ItemSuggestion:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        list_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        name:
          type: string
          maxLength: 120
        aisle:
          enum:
          - produce
          - bakery
          - dairy
          - meat
          - pantry
          - frozen
          - snacks
          - drinks
          - household
          - care
          - other
          type: string
          x-spec-enum-id: f37017b3e6b91e54
        use_count:
          type: integer
          maximum: 2147483647
          minimum: 0
        last_used_at:
          type: string
          format: date-time
      required:
      - aisle
      - id
      - last_used_at
      - list_id
      - name
      - use_count
    Limits:
      type: object
      description: Maximum counts. null means unlimited.
      properties:
        members:
          type: integer
          nullable: true
        lists:
          type: integer
          nullable: true
        routines:
          type: integer
          nullable: true
        safe_places:
          type: integer
          nullable: true
        health_records:
          type: integer
          nullable: true
      required:
      - health_records
      - lists
      - members
      - routines
      - safe_places
    List:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        kind:
          enum:
          - shopping
          - household
          type: string
          x-spec-enum-id: 5559dfef76dba696
        is_family_visible:
          type: boolean
        shared_with_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        created_by_id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - created_by_id
      - id
      - is_family_visible
      - kind
      - shared_with_ids
      - title
    ListItem:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        list_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        quantity:
          type: string
          maxLength: 40
        aisle:
          enum:
          - produce
          - bakery
          - dairy
          - meat
          - pantry
          - frozen
          - snacks
          - drinks
          - household
          - care
          - other
          type: string
          x-spec-enum-id: f37017b3e6b91e54
        position:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        checked:
          type: boolean
          readOnly: true
        checked_by_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - aisle
      - checked
      - checked_by_id
      - id
      - list_id
      - name
      - position
      - quantity
    ListItemRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        list_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        quantity:
          type: string
          maxLength: 40
        aisle:
          enum:
          - produce
          - bakery
          - dairy
          - meat
          - pantry
          - frozen
          - snacks
          - drinks
          - household
          - care
          - other
          type: string
          x-spec-enum-id: f37017b3e6b91e54
        position:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
      required:
      - id
      - list_id
      - name
    ListRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - shopping
          - household
          type: string
          x-spec-enum-id: 5559dfef76dba696
        is_family_visible:
          type: boolean
        shared_with_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - id
      - kind
      - title
    LocationRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        requester_id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - pending
          - shared
          - declined
          - unavailable
          - expired
          type: string
          x-spec-enum-id: a36e04881b5409dd
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        responded_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - child_id
      - created_at
      - expires_at
      - id
      - requester_id
      - responded_at
      - status
    LocationRequestRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
      required:
      - child_id
      - id
    MarkAllReadRequest:
      type: object
      properties:
        created_until:
          type: string
          format: date-time
          description: created_at of the newest notification that the user saw.
      required:
      - created_until
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        username:
          type: string
          readOnly: true
        display_name:
          type: string
          readOnly: true
        locale:
          enum:
          - en
          - de
          - bs
          - es
          type: string
          x-spec-enum-id: 7fb36b0cb8d1da93
        analytics_opt_in:
          type: boolean
        is_username_account:
          type: boolean
          readOnly: true
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
          readOnly: true
      required:
      - analytics_opt_in
      - display_name
      - id
      - is_username_account
      - locale
      - memberships
      - username
    Media:
      type: object
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    MediaRequest:
      type: object
      properties:
        key:
          type: string
          format: uuid
        family_id:
          type: string
          format: uuid
          writeOnly: true
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - family_id
      - file
      - key
    Member:
      type: object
      description: Only parents and the member get username, permissions, birth_year
        and points_balance.
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        username:
          type: string
          nullable: true
          description: Null unless the member signs in with a username. An email address
            is never sent.
          readOnly: true
        role:
          enum:
          - parent
          - co_parent
          - adult
          - child
          - service_worker
          - observer
          - pet
          type: string
          x-spec-enum-id: 1950cb825117a229
        status:
          enum:
          - active
          - removed
          type: string
          x-spec-enum-id: 5b153fa4ee0078cd
          readOnly: true
        is_deleted:
          type: boolean
          readOnly: true
        display_name:
          type: string
          maxLength: 60
        color:
          enum:
          - magenta
          - blue
          - orange
          - green
          - indigo
          - amber
          - cyan
          - rose
          - purple
          - teal
          type: string
          x-spec-enum-id: 4a3da8404610fdf9
        emoji:
          type: string
          pattern: ^[^\w\s]+$
          maxLength: 16
        birth_year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        permissions:
          allOf:
          - $ref: '#/components/schemas/Permissions'
          readOnly: true
          nullable: true
        points_balance:
          type: integer
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - birth_year
      - color
      - created_at
      - display_name
      - emoji
      - id
      - is_deleted
      - permissions
      - points_balance
      - role
      - status
      - user_id
      - username
    MemberRequest:
      type: object
      description: Only parents and the member get username, permissions, birth_year
        and points_balance.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - parent
          - co_parent
          - adult
          - child
          - service_worker
          - observer
          - pet
          type: string
          x-spec-enum-id: 1950cb825117a229
        display_name:
          type: string
          minLength: 1
          maxLength: 60
        color:
          enum:
          - magenta
          - blue
          - orange
          - green
          - indigo
          - amber
          - cyan
          - rose
          - purple
          - teal
          type: string
          x-spec-enum-id: 4a3da8404610fdf9
        emoji:
          type: string
          minLength: 1
          pattern: ^[^\w\s]+$
          maxLength: 16
        birth_year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
      required:
      - display_name
      - id
      - role
    Membership:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        family_id:
          type: string
          format: uuid
        family_name:
          type: string
      required:
      - family_id
      - family_name
      - member_id
    Message:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        thread_id:
          type: string
          format: uuid
        sender_id:
          type: string
          format: uuid
          readOnly: true
        sequence:
          type: integer
          readOnly: true
        text:
          type: string
          maxLength: 4000
        image_key:
          type: string
          format: uuid
          nullable: true
        sent_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - image_key
      - sender_id
      - sent_at
      - sequence
      - text
      - thread_id
    MessageRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        thread_id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 4000
        image_key:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - thread_id
    Note:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        author_id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 20000
        attachment_keys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        is_family_visible:
          type: boolean
        visible_to_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        is_pinned:
          type: boolean
        edited_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - attachment_keys
      - author_id
      - body
      - edited_at
      - id
      - is_family_visible
      - is_pinned
      - title
      - visible_to_ids
    NoteRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 20000
        attachment_keys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        is_family_visible:
          type: boolean
        visible_to_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        is_pinned:
          type: boolean
      required:
      - id
      - title
    Notification:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
          readOnly: true
        actor_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        category:
          enum:
          - calendar
          - tasks
          - rewards
          - chat
          - health
          - safety
          - family
          type: string
          x-spec-enum-id: 6f68564b5969410a
        type:
          type: string
          maxLength: 60
        params:
          type: object
          additionalProperties: {}
          readOnly: true
        ref_id:
          type: string
          format: uuid
        read_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - actor_id
      - category
      - created_at
      - id
      - member_id
      - params
      - read_at
      - ref_id
      - type
    NotificationSettings:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        calendar_enabled:
          type: boolean
        tasks_enabled:
          type: boolean
        rewards_enabled:
          type: boolean
        chat_enabled:
          type: boolean
        health_enabled:
          type: boolean
        safety_enabled:
          type: boolean
        family_enabled:
          type: boolean
      required:
      - calendar_enabled
      - chat_enabled
      - family_enabled
      - health_enabled
      - id
      - rewards_enabled
      - safety_enabled
      - tasks_enabled
    PaginatedChildLocationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChildLocation'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedDirectMessagePermissionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DirectMessagePermission'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedDoseLogList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DoseLog'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedEventList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedExportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Export'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedGradeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Grade'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedHealthItemList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HealthItem'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedInviteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedListItemList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListItem'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedListList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/List'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedLocationRequestList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LocationRequest'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedMemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedNoteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedNotificationSettingsList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NotificationSettings'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedPointTransactionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PointTransaction'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedRedemptionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Redemption'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedRewardList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reward'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedRoutineList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Routine'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedRoutineRunList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RoutineRun'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSafePlaceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SafePlace'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSafetyAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SafetyAlert'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSchoolContactList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SchoolContact'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSchoolNoteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SchoolNote'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSchoolPeriodList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SchoolPeriod'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSubscriptionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Subscription'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedTaskList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedThreadList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PatchedDirectMessagePermissionRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        is_allowed:
          type: boolean
    PatchedEventRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 5000
        category:
          enum:
          - general
          - school
          - health
          type: string
          x-spec-enum-id: 3cecf434ade0b4b5
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        reminder_minutes:
          type: integer
          maximum: 40320
          minimum: 0
          nullable: true
        all_day:
          type: boolean
        start_at:
          type: string
          format: date-time
          nullable: true
        end_at:
          type: string
          format: date-time
          nullable: true
        time_zone:
          type: string
          minLength: 1
          description: Defaults to the family's zone.
          maxLength: 64
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrence_interval:
          type: integer
          maximum: 99
          minimum: 1
        recurrence_weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
        recurrence_week_of_month:
          enum:
          - 1
          - 2
          - 3
          - 4
          - -1
          - null
          type: integer
          x-spec-enum-id: 5ec1100b79811211
          nullable: true
        recurrence_day_of_month:
          type: integer
          maximum: 31
          minimum: 1
          nullable: true
        recurrence_end_date:
          type: string
          format: date
          nullable: true
        excluded_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 2000
    PatchedFamilyRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
    PatchedGradeRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        subject:
          type: string
          minLength: 1
          maxLength: 60
        value:
          type: string
          minLength: 1
          maxLength: 20
        graded_on:
          type: string
          format: date
        note:
          type: string
          maxLength: 500
    PatchedHealthItemRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        details:
          type: string
          maxLength: 2000
        date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        schedule_times:
          type: array
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          maxItems: 12
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday and 7 is Sunday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        reminder_minutes:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
    PatchedListItemRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        quantity:
          type: string
          maxLength: 40
        aisle:
          enum:
          - produce
          - bakery
          - dairy
          - meat
          - pantry
          - frozen
          - snacks
          - drinks
          - household
          - care
          - other
          type: string
          x-spec-enum-id: f37017b3e6b91e54
        position:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
    PatchedListRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        is_family_visible:
          type: boolean
        shared_with_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
    PatchedMeRequest:
      type: object
      properties:
        locale:
          enum:
          - en
          - de
          - bs
          - es
          type: string
          x-spec-enum-id: 7fb36b0cb8d1da93
        analytics_opt_in:
          type: boolean
    PatchedMemberRequest:
      type: object
      description: Only parents and the member get username, permissions, birth_year
        and points_balance.
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 60
        color:
          enum:
          - magenta
          - blue
          - orange
          - green
          - indigo
          - amber
          - cyan
          - rose
          - purple
          - teal
          type: string
          x-spec-enum-id: 4a3da8404610fdf9
        emoji:
          type: string
          minLength: 1
          pattern: ^[^\w\s]+$
          maxLength: 16
        birth_year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
    PatchedNoteRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 20000
        attachment_keys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        is_family_visible:
          type: boolean
        visible_to_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        is_pinned:
          type: boolean
    PatchedNotificationSettingsRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        calendar_enabled:
          type: boolean
        tasks_enabled:
          type: boolean
        rewards_enabled:
          type: boolean
        chat_enabled:
          type: boolean
        health_enabled:
          type: boolean
        safety_enabled:
          type: boolean
        family_enabled:
          type: boolean
    PatchedRewardRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        emoji:
          type: string
          minLength: 1
          maxLength: 16
        cost:
          type: integer
          maximum: 1000
          minimum: 0
    PatchedRoutineRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        assignee_id:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutineStepRequest'
          maxItems: 20
          minItems: 1
        points:
          type: integer
          maximum: 1000
          minimum: 0
        reminder_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
    PatchedSafePlaceRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - home
          - school
          - sports
          - friends
          - other
          type: string
          x-spec-enum-id: b68564af688b09bd
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_m:
          type: integer
          maximum: 2000
          minimum: 50
    PatchedSchoolContactRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 120
        phone:
          type: string
          maxLength: 30
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
    PatchedSchoolNoteRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 5000
    PatchedSchoolPeriodRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 'ISO weekday: 1 is Monday and 7 is Sunday.'
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        subject:
          type: string
          minLength: 1
          maxLength: 60
        room:
          type: string
          maxLength: 40
    PatchedTaskRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          maxLength: 2000
        assignee_id:
          type: string
          format: uuid
          nullable: true
        subject_id:
          type: string
          format: uuid
          nullable: true
        due_at:
          type: string
          format: date-time
          nullable: true
        has_due_time:
          type: boolean
        points:
          type: integer
          maximum: 1000
          minimum: 0
        requires_photo:
          type: boolean
        repeat:
          enum:
          - none
          - daily
          - weekdays
          - weekly
          - biweekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: 63bcb3b292c458a9
        rotation_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
    PermissionReportRequest:
      type: object
      properties:
        permission:
          enum:
          - undetermined
          - denied
          - foreground
          - background
          type: string
          x-spec-enum-id: 9631c1c38e7c19c9
      required:
      - permission
    Permissions:
      type: object
      description: In a request, an omitted permission keeps its value.
      properties:
        school_visible:
          type: boolean
        chat_enabled:
          type: boolean
        health_visible:
          type: boolean
        safety_enabled:
          type: boolean
      required:
      - chat_enabled
      - health_visible
      - safety_enabled
      - school_visible
    PermissionsRequest:
      type: object
      description: In a request, an omitted permission keeps its value.
      properties:
        school_visible:
          type: boolean
        chat_enabled:
          type: boolean
        health_visible:
          type: boolean
        safety_enabled:
          type: boolean
    PointTransaction:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        kind:
          enum:
          - task
          - task_reversal
          - routine
          - redemption
          - adjustment
          type: string
          x-spec-enum-id: 0757c3167188bbfd
          readOnly: true
        amount:
          type: integer
          maximum: 1000
          minimum: -1000
        title:
          type: string
          maxLength: 120
        source_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        source_sequence:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - created_at
      - id
      - kind
      - member_id
      - source_id
      - source_sequence
      - title
    PointTransactionRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 1000
          minimum: -1000
        title:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - amount
      - id
      - member_id
      - title
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracy_m:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
      required:
      - accuracy_m
      - lat
      - lng
    PurchaseRequest:
      type: object
      properties:
        store:
          enum:
          - app_store
          - play_store
          type: string
          x-spec-enum-id: 07c156c51c7dc672
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - receipt
      - store
    ReadPositionRequest:
      type: object
      description: A hidden thread answers 404 and no field error, so the app can
        drop the request silently.
      properties:
        thread_id:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The newest message that the member saw.
      required:
      - sequence
      - thread_id
    RedeemRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        reward_id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
      required:
      - id
      - member_id
      - reward_id
    Redemption:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        reward_id:
          type: string
          format: uuid
          nullable: true
          description: Null once it is deleted.
        member_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        emoji:
          type: string
          maxLength: 16
        cost:
          type: integer
          maximum: 32767
          minimum: 0
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
        decided_by_id:
          type: string
          format: uuid
          nullable: true
        decided_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - cost
      - created_at
      - decided_at
      - decided_by_id
      - emoji
      - id
      - member_id
      - name
      - reward_id
      - status
    Reward:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        emoji:
          type: string
          maxLength: 16
        cost:
          type: integer
          maximum: 1000
          minimum: 0
      required:
      - cost
      - emoji
      - id
      - name
    RewardRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        emoji:
          type: string
          minLength: 1
          maxLength: 16
        cost:
          type: integer
          maximum: 1000
          minimum: 0
      required:
      - cost
      - id
      - name
    Routine:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        assignee_id:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutineStep'
          maxItems: 20
          minItems: 1
        points:
          type: integer
          maximum: 1000
          minimum: 0
        reminder_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - assignee_id
      - created_at
      - id
      - name
      - points
      - reminder_time
      - steps
      - weekdays
    RoutineRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        assignee_id:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutineStepRequest'
          maxItems: 20
          minItems: 1
        points:
          type: integer
          maximum: 1000
          minimum: 0
        reminder_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
      required:
      - assignee_id
      - id
      - name
      - steps
      - weekdays
    RoutineRun:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        routine_id:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
        completed_steps:
          type: array
          items:
            type: string
            format: uuid
        completed:
          type: boolean
        is_awarded:
          type: boolean
        streak:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - completed
      - completed_steps
      - date
      - id
      - is_awarded
      - routine_id
      - streak
    RoutineStep:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
      required:
      - id
      - title
    RoutineStepRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - id
      - title
    SafePlace:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        kind:
          enum:
          - home
          - school
          - sports
          - friends
          - other
          type: string
          x-spec-enum-id: b68564af688b09bd
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_m:
          type: integer
          maximum: 2000
          minimum: 50
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - kind
      - lat
      - lng
      - name
      - radius_m
    SafePlaceRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - home
          - school
          - sports
          - friends
          - other
          type: string
          x-spec-enum-id: b68564af688b09bd
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_m:
          type: integer
          maximum: 2000
          minimum: 50
      required:
      - id
      - lat
      - lng
      - name
      - radius_m
    SafetyAlert:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - pickup
          - arrived
          - entered_place
          - left_place
          type: string
          x-spec-enum-id: 84952129b0df77ec
        safe_place_id:
          type: string
          format: uuid
          nullable: true
        occurred_at:
          type: string
          format: date-time
          readOnly: true
        answered_by_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        answered_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - answered_at
      - answered_by_id
      - child_id
      - id
      - kind
      - occurred_at
      - safe_place_id
    SafetyAlertRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - pickup
          - arrived
          - entered_place
          - left_place
          type: string
          x-spec-enum-id: 84952129b0df77ec
        safe_place_id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - kind
    SchoolContact:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 120
        phone:
          type: string
          maxLength: 30
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - child_id
      - description
      - email
      - id
      - name
      - phone
    SchoolContactRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 120
        phone:
          type: string
          maxLength: 30
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - child_id
      - id
      - name
    SchoolNote:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 5000
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - child_id
      - created_at
      - id
      - title
    SchoolNoteRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 5000
      required:
      - child_id
      - id
      - title
    SchoolPeriod:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 'ISO weekday: 1 is Monday and 7 is Sunday.'
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        subject:
          type: string
          maxLength: 60
        room:
          type: string
          maxLength: 40
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - child_id
      - created_at
      - end_time
      - id
      - room
      - start_time
      - subject
      - weekday
    SchoolPeriodRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        child_id:
          type: string
          format: uuid
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 'ISO weekday: 1 is Monday and 7 is Sunday.'
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        subject:
          type: string
          minLength: 1
          maxLength: 60
        room:
          type: string
          maxLength: 40
      required:
      - child_id
      - id
      - start_time
      - subject
      - weekday
    SendBackRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - reason
    SetStepRequest:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The family's date on which the user set the step.
        step_id:
          type: string
          format: uuid
        checked:
          type: boolean
        run_id:
          type: string
          format: uuid
          description: The id for the date's run, if there is none yet.
      required:
      - checked
      - date
      - run_id
      - step_id
    Subscription:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        store:
          enum:
          - app_store
          - play_store
          type: string
          x-spec-enum-id: e966ac465f7841ea
        product_id:
          enum:
          - premium_monthly
          - premium_yearly
          - family_plus_monthly
          - family_plus_yearly
          type: string
          x-spec-enum-id: 0f57da19a36e8098
        renewal_product_id:
          enum:
          - premium_monthly
          - premium_yearly
          - family_plus_monthly
          - family_plus_yearly
          - null
          type: string
          x-spec-enum-id: 0f57da19a36e8098
          nullable: true
        status:
          enum:
          - active
          - grace_period
          - on_hold
          - ended
          type: string
          x-spec-enum-id: e06cf5362a004b1e
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - id
      - product_id
      - renewal_product_id
      - status
      - store
    Sync:
      type: object
      properties:
        cursor:
          type: string
        revision:
          type: integer
        is_snapshot:
          type: boolean
        records:
          $ref: '#/components/schemas/SyncRecords'
        removed_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - cursor
      - is_snapshot
      - records
      - removed_ids
      - revision
    SyncRecords:
      type: object
      description: Records by collection name. A delta omits collections without changes.
      properties:
        subscriptions:
          type: array
          items:
            $ref: '#/components/schemas/Subscription'
        threads:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        thread-members:
          type: array
          items:
            $ref: '#/components/schemas/ThreadMember'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        direct-message-permissions:
          type: array
          items:
            $ref: '#/components/schemas/DirectMessagePermission'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        exports:
          type: array
          items:
            $ref: '#/components/schemas/Export'
        health-items:
          type: array
          items:
            $ref: '#/components/schemas/HealthItem'
        dose-logs:
          type: array
          items:
            $ref: '#/components/schemas/DoseLog'
        lists:
          type: array
          items:
            $ref: '#/components/schemas/List'
        list-items:
          type: array
          items:
            $ref: '#/components/schemas/ListItem'
        item-suggestions:
          type: array
          items:
            $ref: '#/components/schemas/ItemSuggestion'
        families:
          type: array
          items:
            $ref: '#/components/schemas/Family'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        invites:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        notification-settings:
          type: array
          items:
            $ref: '#/components/schemas/NotificationSettings'
        rewards:
          type: array
          items:
            $ref: '#/components/schemas/Reward'
        redemptions:
          type: array
          items:
            $ref: '#/components/schemas/Redemption'
        point-transactions:
          type: array
          items:
            $ref: '#/components/schemas/PointTransaction'
        routines:
          type: array
          items:
            $ref: '#/components/schemas/Routine'
        routine-runs:
          type: array
          items:
            $ref: '#/components/schemas/RoutineRun'
        safe-places:
          type: array
          items:
            $ref: '#/components/schemas/SafePlace'
        child-locations:
          type: array
          items:
            $ref: '#/components/schemas/ChildLocation'
        location-requests:
          type: array
          items:
            $ref: '#/components/schemas/LocationRequest'
        safety-alerts:
          type: array
          items:
            $ref: '#/components/schemas/SafetyAlert'
        school-periods:
          type: array
          items:
            $ref: '#/components/schemas/SchoolPeriod'
        grades:
          type: array
          items:
            $ref: '#/components/schemas/Grade'
        school-contacts:
          type: array
          items:
            $ref: '#/components/schemas/SchoolContact'
        school-notes:
          type: array
          items:
            $ref: '#/components/schemas/SchoolNote'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
    Task:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        notes:
          type: string
          maxLength: 2000
        assignee_id:
          type: string
          format: uuid
          nullable: true
        subject_id:
          type: string
          format: uuid
          nullable: true
        due_at:
          type: string
          format: date-time
          nullable: true
        has_due_time:
          type: boolean
        points:
          type: integer
          maximum: 1000
          minimum: 0
        requires_photo:
          type: boolean
        repeat:
          enum:
          - none
          - daily
          - weekdays
          - weekly
          - biweekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: 63bcb3b292c458a9
        rotation_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        created_by_id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        available_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        status:
          enum:
          - open
          - done
          - approved
          type: string
          x-spec-enum-id: 2fa1f3313252759a
          readOnly: true
        completed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        photo_key:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        send_back_reason:
          type: string
          readOnly: true
        awarded_points:
          type: integer
          readOnly: true
        reopen_count:
          type: integer
          readOnly: true
      required:
      - assignee_id
      - available_on
      - awarded_points
      - completed_at
      - created_at
      - created_by_id
      - due_at
      - has_due_time
      - id
      - notes
      - photo_key
      - points
      - reopen_count
      - repeat
      - requires_photo
      - rotation_ids
      - send_back_reason
      - status
      - subject_id
      - title
    TaskRequest:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          maxLength: 2000
        assignee_id:
          type: string
          format: uuid
          nullable: true
        subject_id:
          type: string
          format: uuid
          nullable: true
        due_at:
          type: string
          format: date-time
          nullable: true
        has_due_time:
          type: boolean
        points:
          type: integer
          maximum: 1000
          minimum: 0
        requires_photo:
          type: boolean
        repeat:
          enum:
          - none
          - daily
          - weekdays
          - weekly
          - biweekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: 63bcb3b292c458a9
        rotation_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - id
      - title
    Thread:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        is_family:
          type: boolean
        member_ids:
          type: array
          items:
            type: string
            format: uuid
        is_writable:
          type: boolean
        last_sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - id
      - is_family
      - is_writable
      - last_sequence
      - member_ids
    ThreadMember:
      type: object
      description: The base of synced records. The client supplies the id. context["member"]
        is the caller.
      properties:
        id:
          type: string
          format: uuid
        thread_id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        joined_sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        read_sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - id
      - joined_sequence
      - member_id
      - read_sequence
      - thread_id
    TierLimits:
      type: object
      properties:
        free:
          $ref: '#/components/schemas/Limits'
        premium:
          $ref: '#/components/schemas/Limits'
        family_plus:
          $ref: '#/components/schemas/Limits'
      required:
      - family_plus
      - free
      - premium
    TimeZones:
      type: object
      properties:
        names:
          type: array
          items:
            type: string
      required:
      - names
    TransferOwnershipRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
      required:
      - member_id
    TransitionRequest:
      type: object
      properties:
        is_inside:
          type: boolean
          description: True for entering, false for leaving.
        occurred_at:
          type: string
          format: date-time
      required:
      - is_inside
      - occurred_at
    UncheckRequest:
      type: object
      properties:
        device_id:
          type: string
          format: uuid
        seen_revision:
          type: integer
          minimum: 0
          description: The family revision of the phone's cache when the user unchecked.
      required:
      - device_id
      - seen_revision
    WriteResult:
      type: object
      description: Names the written record. Its new state arrives through the change
        feed.
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
