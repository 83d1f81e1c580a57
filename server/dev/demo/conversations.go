package demo

import "needlebook/server/internal/model"

// addConversations adds the requests that the artist has answered but not confirmed.
func (s *script) addConversations() {
	s.addConsultations()
	s.addOpenOffers()
	s.addDeclinedRequests()
}

func (s *script) addConsultations() {
	s.submitRequest(s.subtractHours(76), submission{
		name: "Noor Haddad", contact: "+493023125130", placement: "Back", sizeCm: "20", budget: "550",
		idea: "An ornamental lotus at the top of the spine", artwork: []string{"lotus"},
	}).setTime(s.subtractHours(50)).changeStatus(model.RequestConsultation).
		sendMessage("Hi Noor, I’d love to do this. Open linework, or heavier shading?").
		receiveMessage("Mostly open, I think. I’ll look for an example.").
		setTime(s.subtractHours(0.7)).receiveMessage("Found it! About this much black.", "mandala")

	s.submitRequest(s.subtractHours(122), submission{
		name: "Felix Brandt", contact: "felix.brandt@example.com", placement: "Upper arm", sizeCm: "17", budget: "500",
		idea: "A mandala over a star I got at nineteen", isCoverUp: true, artwork: []string{"mandala"},
	}).setTime(s.subtractHours(97)).changeStatus(model.RequestConsultation).
		sendMessage("Hi Felix, that should cover well. How dark is the star now, and is the skin raised at all?").
		setTime(s.subtractHours(3.4)).receiveMessage("It’s quite grey after two laser sessions, and completely flat. Would a third one help?")

	s.submitRequest(s.subtractHours(146), submission{
		name: "Amara Diallo", contact: "amara.diallo@example.com", placement: "Shoulder", sizeCm: "13", budget: "320",
		idea: "Birth flowers for my twins", isFirstTattoo: true, artwork: []string{"daisies"},
	}).setTime(s.subtractHours(121)).changeStatus(model.RequestConsultation).
		sendMessage("What a lovely first piece, Amara. Which month were they born?").
		setTime(s.subtractHours(27)).receiveMessage("April, so daisies. Does the shoulder hurt much?").
		sendMessage("It’s one of the gentler spots, and we can stop whenever you like. Which days suit you?")

	s.submitRequest(s.subtractHours(170), submission{
		name: "Luca Moretti", contact: "+493023125131", placement: "Forearm", sizeCm: "19", budget: "450",
		idea: "My chef’s knife with rosemary around the handle", artwork: []string{"dagger"},
	}).setTime(s.subtractHours(145)).changeStatus(model.RequestConsultation).
		sendMessage("Thanks, Luca! Could you send a daylight photo of the spot, standing relaxed?").
		setTime(s.subtractHours(47)).receiveMessage("Sorry, double shifts all week. I’ll send one on my day off.").
		sendMessage("No rush at all.")

	// This offer has expired, which returns its request to consultation.
	s.submitRequest(s.subtractHours(195), submission{
		name: "Greta Sommer", contact: "greta.sommer@example.com", placement: "Thigh", sizeCm: "12", budget: "300",
		idea: "A sun with a sleeping moon inside", artwork: []string{"sun"},
	}).setTime(s.subtractHours(120)).offerSlots(280_00, slot{9, 10, 2}, slot{13, 15, 2})
}

func (s *script) addOpenOffers() {
	s.submitRequest(s.subtractHours(52), submission{
		name: "Chloé Martin", contact: "+493023125132", placement: "Sternum", sizeCm: "15", budget: "420",
		idea: "A moth with open wings and a hanging moon", artwork: []string{"moth"},
	}).setTime(s.subtractHours(1.9)).changeStatus(model.RequestConsultation).
		receiveMessage("Could it have a few petals underneath, like these?", "lotus").
		sendMessage("Yes, that will sit nicely on the sternum. About three hours.").
		offerSlots(420_00, slot{3, 11, 3}, slot{6, 14, 3}).
		sendFailingMessage("Eat well beforehand!")

	s.submitRequest(s.subtractHours(100), submission{
		name: "Oskar Nyberg", contact: "oskar.nyberg@example.com", placement: "Calf", sizeCm: "14", budget: "300",
		idea: "Lofoten under the midnight sun", artwork: []string{"mountains"},
	}).setTime(s.subtractHours(23)).
		sendMessage("Hi Oskar, this is right up my street. Two hours will do it.").
		offerSlots(280_00, slot{6, 10, 2}, slot{9, 14, 2}, slot{13, 11, 2})
}

func (s *script) addDeclinedRequests() {
	s.submitRequest(s.resolveWorkday(-6, 21), submission{
		name: "Dennis Krüger", contact: "dennis.krueger@example.com", placement: "Chest", sizeCm: "30", budget: "500",
		idea: "A photorealistic portrait of my dog", colour: "Colour",
	}).setTime(s.resolveWorkday(-5, 9)).declineRequest("Colour realism isn’t my style")

	s.submitRequest(s.resolveWorkday(-11, 13), submission{
		name: "Bianca Rossi", contact: "bianca.rossi@example.com", placement: "Back", sizeCm: "25", budget: "200",
		idea: "Exactly this one, which I found online", artwork: []string{"mandala"},
	}).setTime(s.resolveWorkday(-10, 9)).declineRequest("Wants a copy of another artist’s work")
}
