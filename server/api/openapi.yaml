openapi: 3.0.3
info:
  title: Needlebook API
  version: 1.0.0
  description:
    The API that the Needlebook app calls. An operation needs an access token unless it
    clears security, and a completed onboarding unless it sets x-allow-before-onboarding.
servers:
  - url: /api/v1
security:
  - bearerAuth: []
tags:
  - name: auth
  - name: account
  - name: profile
  - name: forms
  - name: availability
  - name: clients
  - name: requests
  - name: appointments
  - name: payments
  - name: chat
  - name: automations
  - name: notifications
  - name: portfolio
  - name: consent
  - name: imports
paths:
  /auth/sign-up:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account and mail its verification code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/sign-in:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotate the refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the token family
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      tags: [auth]
      summary: Mail a sign-in link and code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/magic-link/verify:
    post:
      operationId: verifyMagicLink
      tags: [auth]
      summary: Consume a sign-in link or code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkProof' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MagicLinkSession' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Read the signed-in account
      x-allow-before-onboarding: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/email:
    put:
      operationId: correctEmail
      tags: [account]
      summary: Replace an unverified address
      x-allow-before-onboarding: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/verification-codes:
    post:
      operationId: sendVerificationCode
      tags: [account]
      summary: Mail a new verification code
      x-allow-before-onboarding: true
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/verification:
    post:
      operationId: verifyEmail
      tags: [account]
      summary: Verify the address with its code
      x-allow-before-onboarding: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/password:
    put:
      operationId: setPassword
      tags: [account]
      summary: Set or change the password and revoke the other sessions
      x-allow-before-onboarding: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/deletion-preview:
    get:
      operationId: getDeletionPreview
      tags: [account]
      summary: Count the booked clients who are not told of a deletion
      x-allow-before-onboarding: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/deletion:
    post:
      operationId: requestAccountDeletion
      tags: [account]
      summary: Remove the page, stop sends and queue erasure
      x-allow-before-onboarding: true
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/ProblemResponse' }
  /account/export-links:
    post:
      operationId: createExportLink
      tags: [account]
      summary: Sign a link to a ZIP of all data
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedLink' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /studio-summary:
    get:
      operationId: getStudioSummary
      tags: [account]
      summary: Read the figures of the Studio screen
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudioSummary' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /profile:
    post:
      operationId: createProfile
      tags: [profile]
      summary: Complete onboarding
      x-allow-before-onboarding: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OnboardingInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    get:
      operationId: getProfile
      tags: [profile]
      summary: Read the profile
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change the given fields of the profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfilePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /intake:
    get:
      operationId: getIntake
      tags: [profile]
      summary: Read whether new requests are accepted
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Intake' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateIntake
      tags: [profile]
      summary: Open, close or schedule the intake
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IntakeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Intake' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /images:
    post:
      operationId: uploadImage
      tags: [profile]
      summary: Upload an image to attach within 24 hours
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedImage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /form-versions/current:
    get:
      operationId: getCurrentFormVersion
      tags: [forms]
      summary: Read the current booking form
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVersion' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /form-versions:
    post:
      operationId: createFormVersion
      tags: [forms]
      summary: Save the booking form as a new version
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FormVersionInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVersion' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /predefined-questions:
    get:
      operationId: listPredefinedQuestions
      tags: [forms]
      summary: List the question library
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PredefinedQuestionList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /availability:
    get:
      operationId: getAvailability
      tags: [availability]
      summary: Read hours and slot settings
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateAvailability
      tags: [availability]
      summary: Replace hours and slot settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /slots:
    get:
      operationId: listSlots
      tags: [availability]
      summary: List free slots, over the whole horizon when the range is omitted
      parameters:
        - name: durationMin
          in: query
          description: Defaults to the granularity.
          schema: { type: integer, minimum: 15, maximum: 1440 }
        - name: from
          in: query
          schema: { type: string, format: date-time }
        - name: to
          in: query
          schema: { type: string, format: date-time }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 20000 }
        - name: requestId
          in: query
          description: Offers of this request do not set isInOpenOffer.
          schema: { type: string, format: uuid }
        - name: appointmentId
          in: query
          description: This appointment does not count as busy.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [availability]
      summary: List the blocks that overlap a range
      parameters:
        - name: from
          in: query
          required: true
          schema: { type: string, format: date-time }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createBlock
      tags: [availability]
      summary: Block a period
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /blocks/{id}:
    put:
      operationId: updateBlock
      tags: [availability]
      summary: Change a block
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteBlock
      tags: [availability]
      summary: Remove a block
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /clients:
    get:
      operationId: listClients
      tags: [clients]
      summary: List clients by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: search
          in: query
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createClient
      tags: [clients]
      summary: Add a client
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /clients/{id}:
    get:
      operationId: getClient
      tags: [clients]
      summary: Read a client
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateClient
      tags: [clients]
      summary: Change the given fields of a client
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteClient
      tags: [clients]
      summary: Erase a client with all requests and files
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests:
    get:
      operationId: listRequests
      tags: [requests]
      summary: List requests
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: status
          in: query
          explode: true
          schema:
            type: array
            items: { $ref: '#/components/schemas/RequestStatus' }
        - name: search
          in: query
          schema: { type: string, maxLength: 200 }
        - name: clientId
          in: query
          schema: { type: string, format: uuid }
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/RequestSort' }
        - name: placement
          in: query
          schema: { type: string, maxLength: 200 }
        - name: minSizeCm
          in: query
          schema: { type: number, format: double, minimum: 0 }
        - name: maxSizeCm
          in: query
          schema: { type: number, format: double, minimum: 0 }
        - name: minBudgetMinor
          in: query
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 100000000000
        - name: maxBudgetMinor
          in: query
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 100000000000
        - name: isShortlisted
          in: query
          schema: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createManualBooking
      tags: [requests]
      summary: Create a confirmed request with one appointment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManualBookingInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRequest' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /request-counts:
    get:
      operationId: getRequestCounts
      tags: [requests]
      summary: Count requests by status
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestCounts' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}:
    get:
      operationId: getRequest
      tags: [requests]
      summary: Read a request
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRequest' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateRequest
      tags: [requests]
      summary: Change the given fields of a request
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRequest' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/status-changes:
    post:
      operationId: changeRequestStatus
      tags: [requests]
      summary: Move a request to another status
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusChangeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRequest' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/slot-offers:
    post:
      operationId: createSlotOffer
      tags: [requests]
      summary: Offer slots, replacing the open offer
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotOfferInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotOffer' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /slot-offers/{id}:
    delete:
      operationId: withdrawSlotOffer
      tags: [requests]
      summary: Withdraw an open offer
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /status-message-templates:
    get:
      operationId: getStatusMessageTemplates
      tags: [requests]
      summary: Read the default decline and cancellation texts
      parameters:
        - name: requestId
          in: query
          description: Fills the name placeholders for this request.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatusMessageTemplates' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /triage-decisions:
    post:
      operationId: applyTriageDecisions
      tags: [requests]
      summary: Apply many decisions, each on its own
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TriageInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TriageResultList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /appointments:
    get:
      operationId: listAppointments
      tags: [appointments]
      summary: List the appointments that overlap a range, without cancellations other than no-shows
      parameters:
        - name: from
          in: query
          required: true
          schema: { type: string, format: date-time }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppointmentList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/appointments:
    post:
      operationId: createAppointment
      tags: [appointments]
      summary: Add an appointment to a confirmed request
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppointmentInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /appointments/{id}:
    patch:
      operationId: rescheduleAppointment
      tags: [appointments]
      summary: Move an appointment
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RescheduleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /appointments/{id}/status-changes:
    post:
      operationId: changeAppointmentStatus
      tags: [appointments]
      summary: Complete or cancel one appointment
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppointmentStatusInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /calendar-feed:
    get:
      operationId: getCalendarFeed
      tags: [appointments]
      summary: Read the iCalendar feed address
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createCalendarFeed
      tags: [appointments]
      summary: Create a feed address, revoking the previous one
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteCalendarFeed
      tags: [appointments]
      summary: Revoke the feed address
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/pricing:
    put:
      operationId: updatePricing
      tags: [payments]
      summary: Set price and deposit
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Pricing' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Billing' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/payments:
    post:
      operationId: recordPayment
      tags: [payments]
      summary: Add a ledger entry
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Billing' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /payments/{id}:
    delete:
      operationId: deletePayment
      tags: [payments]
      summary: Remove a mistaken ledger entry
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/deposit-reminders:
    post:
      operationId: sendDepositReminder
      tags: [payments]
      summary: Remind the client of the deposit
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdempotentInput' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/ProblemResponse' }
  /deposits:
    get:
      operationId: listDeposits
      tags: [payments]
      summary: List due and overdue deposits, earliest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DepositPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /payments:
    get:
      operationId: listPayments
      tags: [payments]
      summary: List the ledger of a month, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: month
          in: query
          required: true
          description: YYYY-MM in the time zone of the artist.
          schema: { type: string, minLength: 7, maxLength: 7 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /payment-totals:
    get:
      operationId: listPaymentTotals
      tags: [payments]
      summary: Total a month by currency, that of the profile first
      parameters:
        - name: month
          in: query
          required: true
          description: YYYY-MM in the time zone of the artist.
          schema: { type: string, minLength: 7, maxLength: 7 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentTotalList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chats:
    get:
      operationId: listChats
      tags: [chat]
      summary: List threads by latest message
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: search
          in: query
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      summary: List a thread, newest first
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: sendMessage
      tags: [chat]
      summary: Queue a message to the client
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/read-receipts:
    post:
      operationId: markChatRead
      tags: [chat]
      summary: Mark a thread and its reply notifications as read
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /messages/{id}/retry:
    post:
      operationId: retryMessage
      tags: [chat]
      summary: Queue a failed message again
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reply-templates:
    get:
      operationId: listReplyTemplates
      tags: [chat]
      summary: List reply templates
      parameters:
        - name: requestId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplyTemplateList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createReplyTemplate
      tags: [chat]
      summary: Add a reply template
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplyTemplateInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplyTemplate' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reply-templates/{id}:
    put:
      operationId: updateReplyTemplate
      tags: [chat]
      summary: Change a reply template
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplyTemplateInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplyTemplate' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteReplyTemplate
      tags: [chat]
      summary: Remove a reply template
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /automations:
    get:
      operationId: listAutomations
      tags: [automations]
      summary: List the four automations
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AutomationList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /automations/{kind}:
    put:
      operationId: updateAutomation
      tags: [automations]
      summary: Change an automation
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/AutomationKind' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AutomationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Automation' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /template-previews:
    post:
      operationId: previewTemplate
      tags: [automations]
      summary: Fill a template with sample values
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TemplateInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TemplatePreview' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /appointments/{id}/scheduled-sends:
    get:
      operationId: listScheduledSends
      tags: [automations]
      summary: List the scheduled sends of an appointment
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduledSendList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the feed, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications/read-receipts:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark notifications as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [notifications]
      summary: Read notification preferences
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateNotificationPreferences
      tags: [notifications]
      summary: Replace notification preferences
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /push-installations/{token}:
    put:
      operationId: registerPushInstallation
      tags: [notifications]
      summary: Register an installation of the app
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /push-installations/{token}/claims:
    post:
      operationId: claimPushNotifications
      tags: [notifications]
      summary: Take the unread notifications that this installation has not displayed
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /portfolio-items:
    get:
      operationId: listPortfolioItems
      tags: [portfolio]
      summary: List the portfolio in display order
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioItemList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createPortfolioItem
      tags: [portfolio]
      summary: Add an image at the start of the portfolio
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PortfolioItemInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioItem' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /portfolio-items/{id}:
    patch:
      operationId: updatePortfolioItem
      tags: [portfolio]
      summary: Change a portfolio item
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PortfolioItemPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioItem' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deletePortfolioItem
      tags: [portfolio]
      summary: Remove a portfolio item
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /portfolio-order:
    put:
      operationId: reorderPortfolio
      tags: [portfolio]
      summary: Set the display order
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PortfolioOrder' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioItemList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /flash-designs:
    get:
      operationId: listFlashDesigns
      tags: [portfolio]
      summary: List flash designs
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlashDesignList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createFlashDesign
      tags: [portfolio]
      summary: Add a flash design
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlashDesignInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlashDesign' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /flash-designs/{id}:
    put:
      operationId: updateFlashDesign
      tags: [portfolio]
      summary: Change a flash design
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlashDesignInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlashDesign' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteFlashDesign
      tags: [portfolio]
      summary: Remove a flash design from the page. Its requests keep it.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /requests/{id}/healed-photos:
    get:
      operationId: listHealedPhotos
      tags: [portfolio]
      summary: List the healed photos of a request
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealedPhotoList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /healed-photos/{id}/portfolio-item:
    post:
      operationId: publishHealedPhoto
      tags: [portfolio]
      summary: Add a permitted healed photo to the portfolio
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioItem' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consent-form:
    get:
      operationId: getConsentForm
      tags: [consent]
      summary: Read the consent form
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentForm' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateConsentForm
      tags: [consent]
      summary: Save the consent form, as a new version if its content changed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConsentFormInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentForm' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consent-records:
    get:
      operationId: listConsentRecords
      tags: [consent]
      summary: List signed records, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentRecordPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consent-records/{id}:
    get:
      operationId: getConsentRecord
      tags: [consent]
      summary: Read a signed record
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentRecord' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateConsentRecord
      tags: [consent]
      summary: Record the ID check
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConsentRecordPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsentRecord' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /consent-records/{id}/print-links:
    post:
      operationId: createConsentPrintLink
      tags: [consent]
      summary: Sign a link to the printable record
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedLink' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /imports:
    post:
      operationId: uploadImport
      tags: [imports]
      summary: Upload a CSV or XLSX file
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportFile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /imports/{id}/preview:
    post:
      operationId: previewImport
      tags: [imports]
      summary: Report what an import would add
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportOptions' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /imports/{id}/commit:
    post:
      operationId: commitImport
      tags: [imports]
      summary: Import the valid rows
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportOptions' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/ProblemResponse' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ResourceId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: Page size. Defaults to 20.
      schema: { type: integer, minimum: 1, maximum: 100 }
  responses:
    ProblemResponse:
      description: A refusal or failure
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: Machine-readable, such as slot_unavailable.
        detail: { type: string, description: Text for the artist. }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    FieldError:
      type: object
      required: [field, message]
      properties:
        field:
          type: string
          description: Dotted path, such as faqs.0.question.
        message: { type: string }
    SignedLink:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    FileUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    Channel:
      type: string
      enum: [whatsapp, email]
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, minLength: 1, maxLength: 200 }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    RefreshInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2000 }
    EmailInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    MagicLinkProof:
      type: object
      description: Either the token of the link, or the email address with the typed code.
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, maxLength: 320 }
        code: { type: string, minLength: 1, maxLength: 20 }
    MagicLinkSession:
      type: object
      required: [accessToken, refreshToken, wasPasswordRevoked]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        wasPasswordRevoked: { type: boolean }
    Account:
      type: object
      required:
        - id
        - email
        - isEmailVerified
        - hasPassword
        - isCurrentPasswordRequired
        - isOnboarded
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isEmailVerified: { type: boolean }
        hasPassword: { type: boolean }
        isCurrentPasswordRequired:
          type: boolean
          description: False without a password and shortly after a magic-link sign-in.
        isOnboarded: { type: boolean }
    VerificationInput:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 20 }
    PasswordInput:
      type: object
      required: [newPassword]
      properties:
        currentPassword: { type: string, maxLength: 200 }
        newPassword: { type: string, minLength: 1, maxLength: 200 }
    DeletionPreview:
      type: object
      required: [bookedClientCount]
      properties:
        bookedClientCount: { type: integer }
    StudioSummary:
      type: object
      required:
        - questionCount
        - portfolioItemCount
        - flashDesignCount
        - openWeekdays
        - hasSavedAvailability
        - enabledAutomationCount
        - depositDueMinor
        - isConsentEnabled
        - replyTemplateCount
      properties:
        questionCount: { type: integer }
        portfolioItemCount: { type: integer }
        flashDesignCount: { type: integer }
        openWeekdays:
          type: array
          items: { type: integer }
        hasSavedAvailability: { type: boolean }
        enabledAutomationCount: { type: integer }
        depositDueMinor:
          type: integer
          format: int64
          description: Outstanding deposits in the currency of the profile.
        isConsentEnabled: { type: boolean }
        replyTemplateCount: { type: integer }
    ClockFormat:
      type: string
      enum: [h12, h24]
    Faq:
      type: object
      required: [question, answer]
      properties:
        question: { type: string, minLength: 1, maxLength: 200 }
        answer: { type: string, minLength: 1, maxLength: 2000 }
    OnboardingInput:
      type: object
      required: [displayName, handle, timezone]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        handle: { type: string, minLength: 3, maxLength: 30 }
        timezone: { type: string, minLength: 1, maxLength: 64 }
        city: { type: string, maxLength: 80 }
        currency: { type: string, minLength: 3, maxLength: 3 }
        clockFormat: { $ref: '#/components/schemas/ClockFormat' }
    Profile:
      type: object
      required:
        - id
        - displayName
        - handle
        - timezone
        - city
        - bio
        - styleTags
        - faqs
        - policies
        - published
        - publicUrl
        - studioAddress
        - currency
        - clockFormat
        - paymentInstructions
        - depositDueHours
        - isWhatsappAvailable
        - createdAt
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        handle: { type: string }
        timezone: { type: string }
        city: { type: string }
        bio: { type: string }
        avatarUrl: { type: string }
        styleTags:
          type: array
          items: { type: string }
        faqs:
          type: array
          items: { $ref: '#/components/schemas/Faq' }
        policies: { type: string }
        published: { type: boolean }
        publicUrl: { type: string }
        studioAddress: { type: string }
        currency: { type: string }
        clockFormat: { $ref: '#/components/schemas/ClockFormat' }
        paymentInstructions: { type: string }
        depositDueHours: { type: integer }
        isWhatsappAvailable: { type: boolean }
        createdAt: { type: string, format: date-time }
    ProfilePatch:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        timezone: { type: string, minLength: 1, maxLength: 64 }
        city: { type: string, maxLength: 80 }
        bio: { type: string, maxLength: 5000 }
        avatarImageId:
          type: string
          nullable: true
          format: uuid
          description: Null removes the avatar.
        styleTags:
          type: array
          items: { type: string, minLength: 1, maxLength: 30 }
          maxItems: 12
        faqs:
          type: array
          items: { $ref: '#/components/schemas/Faq' }
          maxItems: 50
        policies: { type: string, maxLength: 20000 }
        published: { type: boolean }
        studioAddress: { type: string, maxLength: 500 }
        currency: { type: string, minLength: 3, maxLength: 3 }
        clockFormat: { $ref: '#/components/schemas/ClockFormat' }
        paymentInstructions: { type: string, maxLength: 2000 }
        depositDueHours: { type: integer, minimum: 1, maximum: 720 }
    IntakeMode:
      type: string
      enum: [open, closed, scheduled]
    IntakeInput:
      type: object
      description: The dates apply to the scheduled mode, which needs at least one.
      required: [mode]
      properties:
        mode: { $ref: '#/components/schemas/IntakeMode' }
        intakeOpensAt: { type: string, format: date-time }
        intakeClosesAt: { type: string, format: date-time }
    Intake:
      type: object
      required: [mode, isIntakeOpen, waitlistCount]
      properties:
        mode: { $ref: '#/components/schemas/IntakeMode' }
        isIntakeOpen: { type: boolean }
        intakeOpensAt: { type: string, format: date-time }
        intakeClosesAt: { type: string, format: date-time }
        waitlistCount: { type: integer }
    UploadedImage:
      type: object
      description: Private image URLs are signed and expire. The URL without its query is a stable cache key.
      required: [id, imageUrl, thumbnailUrl]
      properties:
        id: { type: string, format: uuid }
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
    QuestionKind:
      type: string
      enum: [predefined, custom]
    QuestionType:
      type: string
      enum:
        - shortText
        - longText
        - number
        - singleChoice
        - multiChoice
        - date
        - image
        - yesNo
    PresetKey:
      type: string
      enum:
        - idea
        - placement
        - size
        - colour
        - referenceImages
        - budget
        - firstTattoo
        - allergies
        - preferredDates
    QuestionInput:
      type: object
      required: [kind, label, type, required]
      properties:
        kind: { $ref: '#/components/schemas/QuestionKind' }
        presetKey: { $ref: '#/components/schemas/PresetKey' }
        label: { type: string, minLength: 1, maxLength: 150 }
        type: { $ref: '#/components/schemas/QuestionType' }
        required: { type: boolean }
        options:
          type: array
          items: { type: string, minLength: 1, maxLength: 200 }
          maxItems: 50
    Question:
      type: object
      required: [id, kind, label, type, required, options, position]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/QuestionKind' }
        presetKey: { $ref: '#/components/schemas/PresetKey' }
        label: { type: string }
        type: { $ref: '#/components/schemas/QuestionType' }
        required: { type: boolean }
        options:
          type: array
          items: { type: string }
        position: { type: integer }
    FormVersionInput:
      type: object
      required: [questions]
      properties:
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuestionInput' }
          maxItems: 50
    FormVersion:
      type: object
      required: [id, version, questions, createdAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        questions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
        createdAt: { type: string, format: date-time }
    PredefinedQuestionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuestionInput' }
    Answer:
      type: object
      required:
        - questionId
        - label
        - type
        - displayValue
        - fileUrls
        - thumbnailUrls
      properties:
        questionId: { type: string, format: uuid }
        label: { type: string }
        type: { $ref: '#/components/schemas/QuestionType' }
        presetKey: { $ref: '#/components/schemas/PresetKey' }
        value:
          description: A string, number, boolean or array of strings, according to type.
        displayValue:
          type: string
          description: The value as text, with its unit. Empty for an image question.
        fileUrls:
          type: array
          items: { type: string }
        thumbnailUrls:
          type: array
          items: { type: string }
    AvailabilityRule:
      type: object
      required: [weekday, startMin, endMin]
      properties:
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        startMin: { type: integer, minimum: 0, maximum: 1439 }
        endMin: { type: integer, minimum: 1, maximum: 1440 }
    DateOverride:
      type: object
      description: Hours that replace the weekly rule on one date.
      required: [date, startMin, endMin]
      properties:
        date: { type: string, format: date }
        startMin: { type: integer, minimum: 0, maximum: 1439 }
        endMin: { type: integer, minimum: 1, maximum: 1440 }
    AvailabilityInput:
      type: object
      description: An omitted optional field keeps its stored value.
      required: [rules, granularityMin, minNoticeDays, horizonDays]
      properties:
        rules:
          type: array
          items: { $ref: '#/components/schemas/AvailabilityRule' }
          maxItems: 7
        granularityMin: { $ref: '#/components/schemas/Granularity' }
        minNoticeDays: { type: integer, minimum: 0, maximum: 60 }
        horizonDays: { type: integer, minimum: 7, maximum: 365 }
        bufferMin: { type: integer, minimum: 0, maximum: 240 }
        dateOverrides:
          type: array
          items: { $ref: '#/components/schemas/DateOverride' }
          maxItems: 366
    Availability:
      type: object
      required:
        - rules
        - granularityMin
        - minNoticeDays
        - horizonDays
        - bufferMin
        - dateOverrides
      properties:
        rules:
          type: array
          items: { $ref: '#/components/schemas/AvailabilityRule' }
        granularityMin: { $ref: '#/components/schemas/Granularity' }
        minNoticeDays: { type: integer }
        horizonDays: { type: integer }
        bufferMin: { type: integer }
        dateOverrides:
          type: array
          items: { $ref: '#/components/schemas/DateOverride' }
    Granularity:
      type: integer
      enum: [30, 60, 120]
    Slot:
      type: object
      required: [startAt, endAt, isInOpenOffer]
      properties:
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        isInOpenOffer: { type: boolean }
    SlotList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Slot' }
    BlockInput:
      type: object
      required: [startAt, endAt]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        note: { type: string, maxLength: 200 }
    Block:
      type: object
      required: [id, startAt, endAt, note, overlappingAppointmentCount]
      properties:
        id: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        note: { type: string }
        overlappingAppointmentCount: { type: integer }
    BlockList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Block' }
    ClientInput:
      type: object
      required: [name]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        name: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, maxLength: 320 }
        whatsappNumber: { type: string, maxLength: 40 }
        preferredChannel: { $ref: '#/components/schemas/Channel' }
        hasWhatsappConsent: { type: boolean }
        notes: { type: string, maxLength: 5000 }
        allergies: { type: string, maxLength: 5000 }
    ClientPatch:
      type: object
      description: An empty string removes a contact.
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, maxLength: 320 }
        whatsappNumber: { type: string, maxLength: 40 }
        preferredChannel: { $ref: '#/components/schemas/Channel' }
        hasWhatsappConsent: { type: boolean }
        notes: { type: string, maxLength: 5000 }
        allergies: { type: string, maxLength: 5000 }
        isSubmissionDenied: { type: boolean }
    ClientSummary:
      type: object
      required:
        - id
        - name
        - isSubmissionDenied
        - requestCount
        - noShowCount
        - hasAllergies
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        whatsappNumber: { type: string }
        preferredChannel: { $ref: '#/components/schemas/Channel' }
        isSubmissionDenied: { type: boolean }
        requestCount: { type: integer }
        noShowCount: { type: integer }
        hasAllergies: { type: boolean }
    ClientPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ClientSummary' }
        nextCursor: { type: string, nullable: true }
    Client:
      type: object
      required:
        - id
        - name
        - isSubmissionDenied
        - requestCount
        - noShowCount
        - optedOut
        - hasWhatsappConsent
        - notes
        - allergies
        - allergyWarnings
        - createdAt
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        whatsappNumber: { type: string }
        preferredChannel: { $ref: '#/components/schemas/Channel' }
        isSubmissionDenied: { type: boolean }
        requestCount: { type: integer }
        noShowCount: { type: integer }
        optedOut: { type: boolean }
        hasWhatsappConsent: { type: boolean }
        notes: { type: string }
        allergies: { type: string }
        allergyWarnings:
          description: The distinct allergies of this record and of the client's requests, without answers such as "None".
          type: array
          items: { type: string }
        createdAt: { type: string, format: date-time }
    RequestStatus:
      type: string
      enum:
        - new
        - consultation
        - slotOffered
        - confirmed
        - completed
        - declined
        - cancelled
    RequestAction:
      type: string
      enum:
        - moveToConsultation
        - offerSlot
        - withdrawOffer
        - confirm
        - decline
        - complete
        - cancel
        - addAppointment
        - sendMessage
    RequestSort:
      type: string
      enum:
        - newest
        - oldest
        - sizeAscending
        - sizeDescending
        - budgetAscending
        - budgetDescending
        - placement
        - shortlisted
    AppointmentKind:
      type: string
      enum: [tattoo, consultation, touchUp]
    RequestSummary:
      type: object
      required:
        - id
        - status
        - clientId
        - clientName
        - idea
        - currency
        - isFlash
        - isFirstTattoo
        - isShortlisted
        - hasUnreadMessages
        - submittedAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
        clientId: { type: string, format: uuid }
        clientName: { type: string }
        idea: { type: string }
        placement: { type: string }
        sizeCm: { type: number, format: double }
        budgetMinor: { type: integer, format: int64 }
        currency: { type: string }
        thumbnailUrl: { type: string }
        isFlash: { type: boolean }
        isFirstTattoo: { type: boolean }
        isShortlisted: { type: boolean }
        hasUnreadMessages: { type: boolean }
        submittedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    RequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RequestSummary' }
        nextCursor: { type: string, nullable: true }
    RequestCounts:
      type: object
      required:
        - new
        - consultation
        - slotOffered
        - confirmed
        - completed
        - declined
        - cancelled
        - unreadChatCount
      properties:
        new: { type: integer }
        consultation: { type: integer }
        slotOffered: { type: integer }
        confirmed: { type: integer }
        completed: { type: integer }
        declined: { type: integer }
        cancelled: { type: integer }
        unreadChatCount: { type: integer }
    StatusChange:
      type: object
      required: [id, from, to, at]
      properties:
        id: { type: string, format: uuid }
        from: { $ref: '#/components/schemas/RequestStatus' }
        to: { $ref: '#/components/schemas/RequestStatus' }
        at: { type: string, format: date-time }
    RequestSource:
      type: string
      enum: [form, artist, import]
    BookingRequest:
      type: object
      required:
        - id
        - status
        - clientId
        - clientName
        - idea
        - currency
        - isFlash
        - isFirstTattoo
        - isShortlisted
        - hasUnreadMessages
        - submittedAt
        - updatedAt
        - source
        - client
        - answers
        - statusChanges
        - allowedActions
        - appointments
        - plannedAppointmentCount
        - suggestedDurationMin
        - billing
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
        clientId: { type: string, format: uuid }
        clientName: { type: string }
        idea: { type: string }
        placement: { type: string }
        sizeCm: { type: number, format: double }
        budgetMinor: { type: integer, format: int64 }
        currency: { type: string }
        thumbnailUrl: { type: string }
        isFlash: { type: boolean }
        isFirstTattoo: { type: boolean }
        isShortlisted: { type: boolean }
        hasUnreadMessages: { type: boolean }
        submittedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/RequestSource' }
        client: { $ref: '#/components/schemas/Client' }
        formVersionId: { type: string, format: uuid }
        answers:
          type: array
          items: { $ref: '#/components/schemas/Answer' }
        statusChanges:
          type: array
          items: { $ref: '#/components/schemas/StatusChange' }
          description: Oldest first.
        declineReason: { type: string }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/RequestAction' }
        openOffer: { $ref: '#/components/schemas/SlotOffer' }
        appointments:
          type: array
          items: { $ref: '#/components/schemas/Appointment' }
        plannedAppointmentCount: { type: integer }
        suggestedDurationMin:
          type: integer
          description: From the last offer, the flash design or the default.
        billing: { $ref: '#/components/schemas/Billing' }
        flashDesign: { $ref: '#/components/schemas/FlashDesign' }
    Pricing:
      type: object
      description: Replaces the price and deposit of a request. Amounts are in minor units of its currency.
      properties:
        priceMinor:
          type: integer
          format: int64
          minimum: 0
          maximum: 100000000000
        depositMinor:
          type: integer
          format: int64
          minimum: 0
          maximum: 100000000000
        depositDueAt:
          type: string
          format: date-time
          description: Defaults to depositDueHours after confirmation.
    StatusChangeInput:
      type: object
      required: [to]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        to: { $ref: '#/components/schemas/RequestStatus' }
        declineReason:
          type: string
          maxLength: 2000
          description: Private to the artist.
        startAt: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 15, maximum: 1440 }
        kind: { $ref: '#/components/schemas/AppointmentKind' }
        pricing: { $ref: '#/components/schemas/Pricing' }
        message:
          type: string
          maxLength: 4000
          description: Replaces the default decline or cancellation text. May hold placeholders.
        notifyClient: { type: boolean, description: Defaults to true. }
    RequestPatch:
      type: object
      properties:
        isShortlisted: { type: boolean }
        plannedAppointmentCount: { type: integer, minimum: 1, maximum: 50 }
    ManualBookingInput:
      type: object
      description: Takes either clientId or client.
      required: [startAt, durationMin, notifyClient]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        clientId: { type: string, format: uuid }
        client: { $ref: '#/components/schemas/ClientInput' }
        idea: { type: string, maxLength: 5000 }
        placement: { type: string, maxLength: 200 }
        startAt: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 15, maximum: 1440 }
        kind: { $ref: '#/components/schemas/AppointmentKind' }
        plannedAppointmentCount: { type: integer, minimum: 1, maximum: 50 }
        pricing: { $ref: '#/components/schemas/Pricing' }
        notifyClient:
          type: boolean
          description: Whether the client gets the confirmation and the automated messages.
    StatusMessageTemplates:
      type: object
      required: [decline, cancellation, appointmentCancellation]
      properties:
        decline: { type: string }
        cancellation: { type: string }
        appointmentCancellation: { type: string }
    TriageDecisionKind:
      type: string
      enum: [shortlist, consultation, decline]
    TriageDecision:
      type: object
      required: [requestId, decision]
      properties:
        requestId: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/TriageDecisionKind' }
    TriageInput:
      type: object
      required: [decisions]
      properties:
        decisions:
          type: array
          items: { $ref: '#/components/schemas/TriageDecision' }
          minItems: 1
          maxItems: 500
        declineMessage:
          type: string
          maxLength: 4000
          description: May hold placeholders.
        notifyClient: { type: boolean, description: Defaults to true. }
    TriageResult:
      type: object
      required:
        - requestId
        - decision
        - clientName
        - isApplied
        - isClientNotified
      properties:
        requestId: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/TriageDecisionKind' }
        clientName: { type: string }
        isApplied: { type: boolean }
        isClientNotified: { type: boolean }
        detail:
          type: string
          description: Why the decision was refused or the client was not notified.
    TriageResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TriageResult' }
    SlotOfferState:
      type: string
      enum: [open, picked, expired, withdrawn]
    SlotOfferInput:
      type: object
      required: [starts, durationMin]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        starts:
          type: array
          items: { type: string, format: date-time }
          minItems: 1
          maxItems: 3
        durationMin: { type: integer, minimum: 15, maximum: 1440 }
        kind: { $ref: '#/components/schemas/AppointmentKind' }
        appointmentId:
          type: string
          format: uuid
          description: The appointment that a pick moves.
        pricing: { $ref: '#/components/schemas/Pricing' }
    SlotOffer:
      type: object
      required:
        - id
        - requestId
        - starts
        - durationMin
        - kind
        - state
        - token
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        starts:
          type: array
          items: { type: string, format: date-time }
        durationMin: { type: integer }
        kind: { $ref: '#/components/schemas/AppointmentKind' }
        appointmentId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/SlotOfferState' }
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        chosenStart: { type: string, format: date-time }
    AppointmentStatus:
      type: string
      enum: [scheduled, completed, cancelled]
    AppointmentAction:
      type: string
      enum: [reschedule, offerSlot, complete, cancel, markNoShow]
    ConsentState:
      type: string
      enum: [notRequired, unsigned, signed, answeredYes, underage]
      description: answeredYes is a signed record with a Yes to a health question.
    Appointment:
      type: object
      required:
        - id
        - requestId
        - startAt
        - endAt
        - status
        - isNoShow
        - kind
        - timezone
        - ordinal
        - plannedAppointmentCount
        - clientName
        - depositState
        - consentState
        - allowedActions
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        isNoShow: { type: boolean }
        kind: { $ref: '#/components/schemas/AppointmentKind' }
        timezone: { type: string }
        ordinal:
          type: integer
          description: 1-based index among the tattoo appointments of the request that are not cancelled, or 0.
        plannedAppointmentCount:
          type: integer
          description: At least the highest ordinal.
        clientName: { type: string }
        placement: { type: string }
        sizeCm: { type: number, format: double }
        thumbnailUrl: { type: string }
        depositState: { $ref: '#/components/schemas/DepositState' }
        consentState: { $ref: '#/components/schemas/ConsentState' }
        consentRecordId: { type: string, format: uuid }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/AppointmentAction' }
    AppointmentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Appointment' }
    AppointmentInput:
      type: object
      required: [startAt, durationMin, kind]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        startAt: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 15, maximum: 1440 }
        kind: { $ref: '#/components/schemas/AppointmentKind' }
        notifyClient: { type: boolean, description: Defaults to true. }
    RescheduleInput:
      type: object
      required: [startAt, endAt]
      properties:
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        notifyClient: { type: boolean, description: Defaults to true. }
    AppointmentStatusInput:
      type: object
      required: [to]
      properties:
        to: { $ref: '#/components/schemas/AppointmentStatus' }
        isNoShow:
          type: boolean
          description: With the cancelled status. The client is not messaged.
        message: { type: string, maxLength: 4000 }
        notifyClient: { type: boolean, description: Defaults to true. }
    CalendarFeed:
      type: object
      properties:
        url:
          type: string
          description: Absent while the feed is off.
    DepositState:
      type: string
      enum:
        - none
        - pending
        - due
        - overdue
        - paid
        - refunded
        - forfeited
      description: A deposit is pending until its request is confirmed.
    PaymentKind:
      type: string
      enum: [payment, refund, forfeit]
    PaymentInput:
      type: object
      required: [kind, amountMinor]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        kind: { $ref: '#/components/schemas/PaymentKind' }
        amountMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 100000000000
        note: { type: string, maxLength: 200 }
    Payment:
      type: object
      required: [id, kind, amountMinor, currency, note, recordedAt]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        clientName:
          type: string
          description: Absent after the client is erased.
        kind: { $ref: '#/components/schemas/PaymentKind' }
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        note: { type: string }
        recordedAt: { type: string, format: date-time }
    PaymentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
        nextCursor: { type: string, nullable: true }
    Billing:
      type: object
      required:
        - currency
        - depositState
        - depositOutstandingMinor
        - paidMinor
        - payments
      properties:
        currency: { type: string }
        priceMinor: { type: integer, format: int64 }
        depositMinor: { type: integer, format: int64 }
        depositDueAt: { type: string, format: date-time }
        depositState: { $ref: '#/components/schemas/DepositState' }
        depositOutstandingMinor: { type: integer, format: int64 }
        depositReportedAt:
          type: string
          format: date-time
          description: When the client reported having paid.
        paidMinor:
          type: integer
          format: int64
          description: Payments less refunds and forfeits.
        balanceMinor:
          type: integer
          format: int64
          description: The price less paidMinor.
        payments:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
    Deposit:
      type: object
      required:
        - requestId
        - clientName
        - depositState
        - outstandingMinor
        - currency
        - depositDueAt
        - canRemind
      properties:
        requestId: { type: string, format: uuid }
        clientName: { type: string }
        thumbnailUrl: { type: string }
        depositState: { $ref: '#/components/schemas/DepositState' }
        outstandingMinor: { type: integer, format: int64 }
        currency: { type: string }
        depositDueAt: { type: string, format: date-time }
        depositReportedAt: { type: string, format: date-time }
        depositRemindedAt: { type: string, format: date-time }
        nextAppointmentAt: { type: string, format: date-time }
        canRemind: { type: boolean }
    DepositPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Deposit' }
        nextCursor: { type: string, nullable: true }
    PaymentTotal:
      type: object
      required:
        - currency
        - receivedMinor
        - refundedMinor
        - forfeitedMinor
        - dueMinor
        - overdueMinor
      properties:
        currency: { type: string }
        receivedMinor: { type: integer, format: int64 }
        refundedMinor: { type: integer, format: int64 }
        forfeitedMinor: { type: integer, format: int64 }
        dueMinor:
          type: integer
          format: int64
          description: Outstanding now and not overdue, whatever the month.
        overdueMinor: { type: integer, format: int64 }
    PaymentTotalList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PaymentTotal' }
    IdempotentInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
    MessageDirection:
      type: string
      enum: [out, in]
    MessageState:
      type: string
      enum: [queued, sent, delivered, failed, received]
    MessageKind:
      type: string
      enum: [chat, offer, receipt, status, automation, unsupported]
    MessageInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        body: { type: string, maxLength: 4000 }
        imageId: { type: string, format: uuid }
    Message:
      type: object
      required:
        - id
        - requestId
        - direction
        - kind
        - body
        - channel
        - state
        - canRetry
        - createdAt
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/MessageDirection' }
        kind: { $ref: '#/components/schemas/MessageKind' }
        automationKind: { $ref: '#/components/schemas/AutomationKind' }
        body: { type: string }
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
        channel: { $ref: '#/components/schemas/Channel' }
        state: { $ref: '#/components/schemas/MessageState' }
        offer: { $ref: '#/components/schemas/SlotOffer' }
        failureReason: { type: string }
        nextAttemptAt:
          type: string
          format: date-time
          description: Set while a refused message awaits its retry.
        canRetry: { type: boolean }
        senderAddress:
          type: string
          description: Set when a reply came from another address than that of the client.
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, nullable: true }
    Chat:
      type: object
      required:
        - requestId
        - clientName
        - status
        - hasUnreadMessages
        - lastMessage
      properties:
        requestId: { type: string, format: uuid }
        clientName: { type: string }
        status: { $ref: '#/components/schemas/RequestStatus' }
        channel: { $ref: '#/components/schemas/Channel' }
        thumbnailUrl: { type: string }
        hasUnreadMessages: { type: boolean }
        lastMessage: { $ref: '#/components/schemas/MessagePreview' }
    ChatPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Chat' }
        nextCursor: { type: string, nullable: true }
    MessagePreview:
      type: object
      required: [body, direction, kind, state, hasImage, createdAt]
      properties:
        body: { type: string }
        direction: { $ref: '#/components/schemas/MessageDirection' }
        kind: { $ref: '#/components/schemas/MessageKind' }
        state: { $ref: '#/components/schemas/MessageState' }
        hasImage: { type: boolean }
        createdAt: { type: string, format: date-time }
    ReplyTemplateInput:
      type: object
      required: [title, template]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        title: { type: string, minLength: 1, maxLength: 80 }
        template: { type: string, minLength: 1, maxLength: 4000 }
    ReplyTemplate:
      type: object
      required: [id, title, template, text]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        template: { type: string }
        text:
          type: string
          description: The template filled for requestId, or with sample values.
    ReplyTemplateList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReplyTemplate' }
    AutomationKind:
      type: string
      enum: [week, day, aftercare, followup]
    ScheduledSendState:
      type: string
      enum: [pending, sent, skipped, failed]
    SkipReason:
      type: string
      enum:
        - alreadyPast
        - automationDisabled
        - appointmentCancelled
        - appointmentStarted
        - optedOut
        - noContact
        - noShow
        - messagingDisabled
        - notLastAppointment
        - consultation
    TemplateSegment:
      type: object
      required: [text, isPlaceholder]
      properties:
        text: { type: string }
        isPlaceholder: { type: boolean }
    TemplateInput:
      type: object
      required: [template]
      properties:
        template: { type: string, maxLength: 4000 }
    TemplatePreview:
      type: object
      required: [segments, unknownPlaceholders]
      properties:
        segments:
          type: array
          items: { $ref: '#/components/schemas/TemplateSegment' }
        unknownPlaceholders:
          type: array
          items: { type: string }
    AutomationInput:
      type: object
      required: [enabled, template]
      properties:
        enabled: { type: boolean }
        template: { type: string, minLength: 1, maxLength: 4000 }
    Automation:
      type: object
      required: [kind, enabled, template, defaultTemplate, preview]
      properties:
        kind: { $ref: '#/components/schemas/AutomationKind' }
        enabled: { type: boolean }
        template: { type: string }
        defaultTemplate: { type: string }
        preview:
          type: array
          items: { $ref: '#/components/schemas/TemplateSegment' }
    AutomationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Automation' }
    ScheduledSend:
      type: object
      required: [id, appointmentId, kind, dueAt, state, attempts]
      properties:
        id: { type: string, format: uuid }
        appointmentId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AutomationKind' }
        dueAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/ScheduledSendState' }
        attempts: { type: integer }
        skipReason: { $ref: '#/components/schemas/SkipReason' }
    ScheduledSendList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ScheduledSend' }
    NotificationKind:
      type: string
      enum:
        - newRequest
        - reply
        - slotPicked
        - offerExpired
        - sendFailed
        - depositOverdue
        - depositReported
        - consentSigned
        - healedPhoto
        - clientErased
    Notification:
      type: object
      required: [id, kind, title, body, count, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        requestId:
          type: string
          format: uuid
          description: Absent on a grouped notification and after erasure.
        title: { type: string }
        body: { type: string }
        count: { type: integer }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    NotificationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
    NotificationReadInput:
      type: object
      description: Selects by ID or by request. With neither field, selects all.
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          maxItems: 100
        requestId: { type: string, format: uuid }
    NotificationPreferences:
      type: object
      required:
        - mutedKinds
        - isEmailFallbackEnabled
        - appointmentReminderMin
      properties:
        mutedKinds:
          type: array
          items: { $ref: '#/components/schemas/NotificationKind' }
          maxItems: 20
          description: Kept in the feed, but neither pushed nor emailed.
        isEmailFallbackEnabled: { type: boolean }
        appointmentReminderMin:
          type: integer
          minimum: 0
          maximum: 1440
          description: Lead time of the local appointment reminder. 0 turns it off.
    PortfolioItemInput:
      type: object
      required: [imageId]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        imageId: { type: string, format: uuid }
        caption: { type: string, maxLength: 200 }
        styleTag: { type: string, maxLength: 30 }
        placement: { type: string, maxLength: 80 }
    PortfolioItemPatch:
      type: object
      properties:
        caption: { type: string, maxLength: 200 }
        styleTag: { type: string, maxLength: 30 }
        placement: { type: string, maxLength: 80 }
    PortfolioItem:
      type: object
      required:
        - id
        - imageUrl
        - thumbnailUrl
        - caption
        - styleTag
        - placement
        - isHealed
      properties:
        id: { type: string, format: uuid }
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
        caption: { type: string }
        styleTag: { type: string }
        placement: { type: string }
        isHealed: { type: boolean }
    PortfolioItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PortfolioItem' }
    PortfolioOrder:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          maxItems: 200
    FlashDesignInput:
      type: object
      required: [title, sizeCm, priceMinor, durationMin, isRepeatable]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the first result.
        imageId:
          type: string
          format: uuid
          description: Required on creation.
        title: { type: string, minLength: 1, maxLength: 80 }
        sizeCm:
          type: number
          format: double
          minimum: 1
          maximum: 300
        priceMinor:
          type: integer
          format: int64
          minimum: 0
          maximum: 100000000000
        durationMin: { type: integer, minimum: 15, maximum: 1440 }
        isRepeatable: { type: boolean }
    FlashDesign:
      type: object
      required:
        - id
        - title
        - imageUrl
        - thumbnailUrl
        - sizeCm
        - priceMinor
        - currency
        - durationMin
        - isRepeatable
        - isTaken
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
        sizeCm: { type: number, format: double }
        priceMinor: { type: integer, format: int64 }
        currency: { type: string }
        durationMin: { type: integer }
        isRepeatable: { type: boolean }
        isTaken: { type: boolean }
    FlashDesignList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/FlashDesign' }
    HealedPhoto:
      type: object
      required:
        - id
        - imageUrl
        - thumbnailUrl
        - isPostingPermitted
        - isTouchUpRequested
        - isInPortfolio
        - createdAt
      properties:
        id: { type: string, format: uuid }
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
        isPostingPermitted: { type: boolean }
        isTouchUpRequested: { type: boolean }
        isInPortfolio: { type: boolean }
        createdAt: { type: string, format: date-time }
    HealedPhotoList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HealedPhoto' }
    ConsentFormInput:
      type: object
      required: [isEnabled, text, questions]
      properties:
        isEnabled: { type: boolean }
        text: { type: string, minLength: 1, maxLength: 20000 }
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuestionInput' }
          maxItems: 50
    ConsentForm:
      type: object
      required: [isEnabled, version, text, questions]
      properties:
        isEnabled: { type: boolean }
        version:
          type: integer
          description: 0 for the starter form, before the first save.
        text: { type: string }
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuestionInput' }
    ConsentRecordSummary:
      type: object
      required: [id, signerName, signedAt, isUnderage, isIdChecked]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        signerName: { type: string }
        signedAt: { type: string, format: date-time }
        isUnderage: { type: boolean }
        isIdChecked: { type: boolean }
        eraseAt:
          type: string
          format: date-time
          description: Set after the client asked for deletion.
    ConsentRecordPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ConsentRecordSummary' }
        nextCursor: { type: string, nullable: true }
    ConsentRecord:
      type: object
      required:
        - id
        - signerName
        - signedAt
        - isUnderage
        - isIdChecked
        - version
        - text
        - answers
        - dateOfBirth
        - signaturePath
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        signerName: { type: string }
        signedAt: { type: string, format: date-time }
        isUnderage: { type: boolean }
        isIdChecked: { type: boolean }
        eraseAt:
          type: string
          format: date-time
          description: Set after the client asked for deletion.
        version: { type: integer }
        text: { type: string }
        answers:
          type: array
          items: { $ref: '#/components/schemas/Answer' }
        dateOfBirth: { type: string, format: date }
        signaturePath:
          type: string
          description: SVG path data in a 600 x 200 box. Empty when the typed name is the signature.
    ConsentRecordPatch:
      type: object
      required: [isIdChecked]
      properties:
        isIdChecked: { type: boolean }
    ImportField:
      type: string
      enum:
        - ignore
        - name
        - firstName
        - lastName
        - email
        - phone
        - notes
        - allergies
        - date
        - startTime
        - endTime
        - duration
        - idea
        - placement
        - price
        - deposit
        - status
        - kind
      description: A date, startTime or endTime cell may hold both a date and a time.
    DateOrder:
      type: string
      enum: [dayFirst, monthFirst]
    ImportColumn:
      type: object
      required: [header, samples, suggestedField]
      properties:
        header: { type: string }
        samples:
          type: array
          items: { type: string }
        suggestedField: { $ref: '#/components/schemas/ImportField' }
    ImportFile:
      type: object
      required: [id, rowCount, columns]
      properties:
        id: { type: string, format: uuid }
        rowCount: { type: integer }
        columns:
          type: array
          items: { $ref: '#/components/schemas/ImportColumn' }
    ImportOptions:
      type: object
      required: [fields]
      properties:
        fields:
          type: array
          items: { $ref: '#/components/schemas/ImportField' }
          minItems: 1
          maxItems: 200
          description: One per column.
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
        callingCode:
          type: integer
          minimum: 1
          maximum: 999
          description: Country calling code of phone numbers in national form.
        sendReminders: { type: boolean }
    ImportRow:
      type: object
      required: [rowNumber, name]
      properties:
        rowNumber: { type: integer }
        name: { type: string }
        email: { type: string }
        phone: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        priceMinor: { type: integer, format: int64 }
        depositMinor: { type: integer, format: int64 }
    ImportRowError:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber: { type: integer }
        message: { type: string }
    ImportReport:
      type: object
      required:
        - newClientCount
        - newBookingCount
        - duplicateRowCount
        - pastBookingCount
        - errorCount
        - errors
        - sampleRows
      properties:
        ambiguousDate:
          type: string
          description: A cell that needs dateOrder. Commit is refused while it is set.
        nationalPhoneNumber:
          type: string
          description: A cell that needs callingCode. Commit is refused while it is set.
        newClientCount: { type: integer }
        newBookingCount: { type: integer }
        duplicateRowCount: { type: integer }
        pastBookingCount:
          type: integer
          description: Past or cancelled rows, whose client is imported without the booking.
        errorCount: { type: integer }
        errors:
          type: array
          items: { $ref: '#/components/schemas/ImportRowError' }
          description: The first 200.
        sampleRows:
          type: array
          items: { $ref: '#/components/schemas/ImportRow' }
          description: The first 20.
    ReadyEvent:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ready]
    MessageNewEvent:
      type: object
      required: [type, message]
      properties:
        type:
          type: string
          enum: [message.new]
        message: { $ref: '#/components/schemas/Message' }
    MessageStateEvent:
      type: object
      required: [type, message]
      properties:
        type:
          type: string
          enum: [message.state]
        message: { $ref: '#/components/schemas/Message' }
    RequestUpdatedEvent:
      type: object
      required: [type, requestId]
      properties:
        type:
          type: string
          enum: [request.updated]
        requestId: { type: string, format: uuid }
        request: { $ref: '#/components/schemas/RequestSummary' }
      description: request is absent when the request was erased.
    NotificationNewEvent:
      type: object
      required: [type, notificationId]
      properties:
        type:
          type: string
          enum: [notification.new]
        notificationId: { type: string, format: uuid }
    SocketAuthentication:
      type: object
      description: The first frame that the app sends on /ws.
      required: [accessToken]
      properties:
        accessToken: { type: string }
    SocketEvent:
      description:
        A frame that the server sends on /ws. It sends ready after authentication, and again
        whenever events may have been missed.
      oneOf:
        - $ref: '#/components/schemas/ReadyEvent'
        - $ref: '#/components/schemas/MessageNewEvent'
        - $ref: '#/components/schemas/MessageStateEvent'
        - $ref: '#/components/schemas/RequestUpdatedEvent'
        - $ref: '#/components/schemas/NotificationNewEvent'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyEvent'
          message.new: '#/components/schemas/MessageNewEvent'
          message.state: '#/components/schemas/MessageStateEvent'
          request.updated: '#/components/schemas/RequestUpdatedEvent'
          notification.new: '#/components/schemas/NotificationNewEvent'
